import {
  DETECTOR_TEST_TIMEOUT_SEC,
  isAlwaysActive,
  MAX_SIGNAL_LEVEL,
  type Device,
  type SensorTest,
} from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useStartDetectorTestMutation } from '../../../api/devicesApi';
import {
  CountdownRing,
  DeviceIcon,
  IconBadge,
  joinDetails,
  Pill,
  Row,
  SignalGlyph,
  Spinner,
  useAnnouncement,
} from '../../../components';
import { useConnection, useCountdown, useToast } from '../../../hooks';

export function ChecklistRow({ device, sensorTest }: { device: Device; sensorTest: SensorTest }) {
  const { t } = useTranslation();
  const { canSendCommands } = useConnection();
  const { showError } = useToast();
  const [startDetectorTest, { isLoading }] = useStartDetectorTestMutation();
  const { selectedDetector, responses } = sensorTest;
  const remainingSec = useCountdown(
    selectedDetector?.deviceId === device.id ? selectedDetector.deadline : null,
  );
  useAnnouncement(remainingSec ? t('sensorTest.triggerNow') : undefined);
  const rowProps = { title: device.name, testID: 'checklist-row' };

  // Without a connection, another member may have ended the test unnoticed.
  if (remainingSec && canSendCommands) {
    return (
      <Row
        {...rowProps}
        leading={<DeviceIcon kind={device.kind} />}
        subtitle={t('sensorTest.triggerNow')}
        trailing={
          <CountdownRing
            remainingSec={remainingSec}
            totalSec={DETECTOR_TEST_TIMEOUT_SEC}
            size={60}
          />
        }
      />
    );
  }

  const isDetector = isAlwaysActive(device);
  const response = responses.find(({ deviceId }) => deviceId === device.id);
  const signal = response ? (response.signal ?? device.signal) : null;
  const details = response
    ? [
        t('sensorTest.responded'),
        signal !== null && t('devices.signalLevel', { level: signal, max: MAX_SIGNAL_LEVEL }),
        isDetector && t('sensorTest.liveAgain'),
      ]
    : [device.room, !isDetector && t('sensorTest.waiting')];
  const detectorProps = isDetector && {
    trailing: isLoading ? (
      <Spinner />
    ) : (
      <Pill tone="primary" label={t('sensorTest.testDetector')} />
    ),
    isDisabled: !canSendCommands || isLoading,
    onPress: () => startDetectorTest(device).unwrap().catch(showError),
  };
  return (
    <Row
      {...rowProps}
      leading={
        response ? (
          <IconBadge icon="check" tone="success" />
        ) : (
          <DeviceIcon kind={device.kind} tone="neutral" />
        )
      }
      subtitle={joinDetails(...details)}
      trailing={signal !== null && <SignalGlyph level={signal} />}
      {...detectorProps}
    />
  );
}
