import { useTranslation } from 'react-i18next';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { useFormatters, useServerNow, useSystemStatus } from '../../../hooks';

/** The newest test's result, for as long as it is among the recent events. */
export function SensorTestResult() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const nowMs = useServerNow();
  const { system, recentEvents } = useSystemStatus();
  const event = recentEvents.find((item) => item.code === 'sensor_test_finished');
  if (!event) return null;
  const { respondedCount, missingDeviceNames } = event.params;
  return (
    <>
      <SectionLabel
        title={t('sensorTest.result')}
        detail={formatTimestamp(event.createdAt, system.timeZone, nowMs)}
      />
      <RowGroup>
        <Row
          icon={respondedCount > 0 ? 'check' : 'minus'}
          tone={respondedCount > 0 ? 'success' : 'neutral'}
          title={t('sensorTest.respondedCount', { count: respondedCount })}
        />
        {missingDeviceNames.length > 0 && (
          <Row
            icon="alert-triangle"
            tone="warning"
            title={t('sensorTest.missingCount', { count: missingDeviceNames.length })}
            subtitle={missingDeviceNames.join(', ')}
          />
        )}
      </RowGroup>
    </>
  );
}
