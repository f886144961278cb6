import type { System } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Banner } from '../../components';
import { useAppSelector, useDataAgeLabel, useFormatters, useServerNow } from '../../hooks';
import { selectPollState } from '../../store/slices/connectionSlice';

const Container = styled.View`
  padding-top: 8px;
`;

interface StaleDataBannerProps {
  pollKey: string;
  pollState: 'slow' | 'failed';
}

function StaleDataBanner({ pollKey, pollState }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const ageLabel = useDataAgeLabel(pollKey);
  const isSlow = pollState === 'slow';
  return (
    <Container>
      <Banner
        testID="connection-banner"
        tone={isSlow ? 'primary' : 'warning'}
        icon={isSlow ? 'refresh-cw' : 'wifi-off'}
        title={t(isSlow ? 'common.connection.updating' : 'common.connection.unreachable')}
        message={ageLabel}
      />
    </Container>
  );
}

function PanelOfflineBanner({ system: { lastSeen, timeZone } }: { system: System }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const nowMs = useServerNow();
  return (
    <Container>
      <Banner
        testID="panel-offline-banner"
        tone="warning"
        icon="cloud-off"
        title={t('common.connection.panelOffline')}
        message={
          lastSeen
            ? t('common.connection.lastSeen', { time: formatTimestamp(lastSeen, timeZone, nowMs) })
            : t('common.connection.neverSeen')
        }
      />
    </Container>
  );
}

/** Says why the screen's data is not live. The panel's state is known only from current data. */
export function ConnectionBanner({ pollKey, system }: { pollKey: string; system?: System }) {
  const pollState = useAppSelector((state) => selectPollState(state, pollKey));
  if (pollState === 'slow' || pollState === 'failed') {
    return <StaleDataBanner pollKey={pollKey} pollState={pollState} />;
  }
  return pollState === 'current' && system?.online === false ? (
    <PanelOfflineBanner system={system} />
  ) : null;
}
