import { MAX_SIGNAL_LEVEL, type Device } from '@vakta/core';
import { Fragment, memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BatteryGlyph, DeviceIcon, Inline, Row, SignalGlyph, Text } from '../../../components';
import { useFormatters } from '../../../hooks';
import { useDeviceCondition } from '../useDeviceCondition';
import { SwipeToRemove } from './SwipeToRemove';

interface DeviceRowProps {
  device: Device;
  isLive: boolean;
  onPress: (device: Device) => void;
  /** Enables the swipe action. */
  onRemove?: (device: Device) => void;
}

export const DeviceRow = memo(function DeviceRow({
  device,
  isLive,
  onPress,
  onRemove,
}: DeviceRowProps) {
  const { t } = useTranslation();
  const { formatPercent, formatTemperature } = useFormatters();
  const { states, tone } = useDeviceCondition(device);
  // A browser sends a click at the end of a mouse drag.
  const isSwipingRef = useRef(false);
  const { name, kind, battery, signal, temperatureC } = device;
  const glyphColor = isLive && device.online ? undefined : 'textSecondary';

  const details = [...states];
  if (!isLive) details.unshift({ label: t('common.lastKnownLabel') });
  if (temperatureC !== null) details.push({ label: formatTemperature(temperatureC) });

  const spokenLabels = new Set([
    name,
    t(`names.deviceKinds.${kind}`),
    ...details.map(({ label }) => label),
  ]);
  if (battery !== null) {
    spokenLabels.add(t('devices.batteryLevel', { percent: formatPercent(battery) }));
  }
  if (signal !== null) {
    spokenLabels.add(t('devices.signalLevel', { level: signal, max: MAX_SIGNAL_LEVEL }));
  }

  const row = (
    <Row
      leading={<DeviceIcon kind={kind} isOpen={device.open} tone={isLive ? tone : 'neutral'} />}
      title={name}
      subtitle={details.map(({ label, tone: color }, index) => (
        <Fragment key={label}>
          {index > 0 && ' · '}
          {color ? (
            <Text variant="secondaryStrong" color={color}>
              {label}
            </Text>
          ) : (
            label
          )}
        </Fragment>
      ))}
      trailing={
        <Inline gap={8}>
          {battery !== null && <BatteryGlyph percent={battery} color={glyphColor} />}
          {signal !== null && <SignalGlyph level={signal} color={glyphColor} />}
        </Inline>
      }
      accessibilityLabel={[...spokenLabels].join(', ')}
      onPress={() => !isSwipingRef.current && onPress(device)}
    />
  );
  if (!onRemove) return row;
  return (
    <SwipeToRemove
      onRemove={() => onRemove(device)}
      onSwipeChange={(isSwiping) => (isSwipingRef.current = isSwiping)}
    >
      {row}
    </SwipeToRemove>
  );
});
