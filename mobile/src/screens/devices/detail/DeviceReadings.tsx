import type { Device } from '@vakta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BatteryGlyph,
  Card,
  DeviceIcon,
  Divider,
  Icon,
  Inline,
  joinDetails,
  SignalGlyph,
  Stack,
  Text,
  useIsLargeText,
} from '../../../components';
import { useFormatters, useServerNow } from '../../../hooks';
import { useReadingFormatter } from '../../health/useReadingFormatter';
import { useDeviceCondition, useIsDeviceLive } from '../useDeviceCondition';

const GLYPH_HEIGHT_DP = 16;

function Reading({ glyph, value, label }: { glyph: ReactNode; value: string; label: string }) {
  return (
    <Stack gap={4} align="center" accessible style={{ flexGrow: 1, minWidth: 72 }}>
      <Stack justify="center" style={{ height: GLYPH_HEIGHT_DP }}>
        {glyph}
      </Stack>
      <Text variant="button">{value}</Text>
      <Text variant="caption">{label}</Text>
    </Stack>
  );
}

export function DeviceReadings({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const formatValue = useReadingFormatter();
  const isLargeText = useIsLargeText();
  const nowMs = useServerNow();
  const isLive = useIsDeviceLive()(device);
  const { states, tone } = useDeviceCondition(device);
  const { battery, signal, temperatureC, lastSeen } = device;
  const glyphColor = isLive && device.online ? undefined : 'textSecondary';

  return (
    <Card gap={16}>
      <Inline>
        {!isLargeText && (
          <DeviceIcon
            kind={device.kind}
            isOpen={device.open}
            tone={isLive ? tone : 'neutral'}
            size={56}
          />
        )}
        <Stack gap={0} isFlexible>
          {!isLive && <Text variant="label">{t('common.lastKnownLabel')}</Text>}
          <Text variant="heading" color={tone} aria-live="polite">
            {joinDetails(...states.map(({ label }) => label))}
          </Text>
          {lastSeen !== null && (
            <Text variant="secondary">
              {t('devices.detail.lastSeen', { age: formatAge(lastSeen, nowMs) })}
            </Text>
          )}
        </Stack>
      </Inline>
      <Divider />
      <Inline gap={8} align="flex-start" isWrapping>
        {device.kind !== 'camera' && (
          <Reading
            glyph={<BatteryGlyph percent={battery} height={GLYPH_HEIGHT_DP} color={glyphColor} />}
            value={formatValue('battery', battery)}
            label={t('devices.detail.battery')}
          />
        )}
        <Reading
          glyph={<SignalGlyph level={signal} height={GLYPH_HEIGHT_DP} color={glyphColor} />}
          value={formatValue('signal', signal)}
          label={t('devices.detail.signal')}
        />
        {temperatureC !== null && (
          <Reading
            glyph={
              <Icon name="thermometer" size={GLYPH_HEIGHT_DP} color={glyphColor ?? 'primary'} />
            }
            value={formatValue('temperature', temperatureC)}
            label={t('devices.detail.temperature')}
          />
        )}
      </Inline>
    </Card>
  );
}
