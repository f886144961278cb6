import { isAlwaysActive, isWalkTestSensor, type Device, type SensorTest } from '@vakta/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionLabel, SectionNote, useAnnouncement } from '../../../components';
import { useFormatters, useSystemStatus } from '../../../hooks';
import { ChecklistRow } from './ChecklistRow';

export function SensorChecklist({ sensorTest }: { sensorTest: SensorTest }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { system, devices } = useSystemStatus();
  const respondedIds = sensorTest.responses.map(({ deviceId }) => deviceId);
  const hasResponded = (device: Device) => respondedIds.includes(device.id);
  const lastSensor = devices.find(({ id }) => id === respondedIds.at(-1));
  useAnnouncement(lastSensor && `${lastSensor.name}: ${t('sensorTest.responded')}`);

  const sections = [
    { title: t('sensorTest.walkSection'), sensors: devices.filter(isWalkTestSensor) },
    { title: t('sensorTest.detectorSection'), sensors: devices.filter(isAlwaysActive) },
  ].filter(({ sensors }) => sensors.length > 0);

  return (
    <>
      {sections.map(({ title, sensors }) => (
        <Fragment key={title}>
          <SectionLabel
            title={title}
            detail={t('common.countOfMax', {
              current: sensors.filter(hasResponded).length,
              max: sensors.length,
            })}
          />
          <RowGroup>
            {sensors.map((device) => (
              <ChecklistRow key={device.id} device={device} sensorTest={sensorTest} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <SectionNote
        text={t('sensorTest.endsAt', { time: formatTime(sensorTest.deadline, system.timeZone) })}
      />
    </>
  );
}
