import { CONTACT_CHANNELS, type ContactChannel } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Banner, RowGroup, SwitchRow } from '../../components';

const CHANNEL_ICONS = { sms: 'message-square', voice: 'phone' } as const;

interface ChannelSwitchesProps {
  channels: ContactChannel[];
  onChange: (channels: ContactChannel[]) => void;
}

export function ChannelSwitches({ channels, onChange }: ChannelSwitchesProps) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        {CONTACT_CHANNELS.map((channel) => (
          <SwitchRow
            key={channel}
            icon={CHANNEL_ICONS[channel]}
            title={t(`names.contactChannels.${channel}`)}
            subtitle={t(`panelSettings.contacts.channelHints.${channel}`)}
            value={channels.includes(channel)}
            onChange={(isOn) =>
              onChange(
                isOn ? [...channels, channel] : channels.filter((other) => other !== channel),
              )
            }
          />
        ))}
      </RowGroup>
      {channels.length === 0 && (
        <Banner tone="error" title={t('panelSettings.contacts.noChannel')} />
      )}
    </>
  );
}
