import { useTranslation } from 'react-i18next';
import {
  Card,
  DeviceIcon,
  Inline,
  joinDetails,
  Pill,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
  Stack,
  Text,
} from '../../components';
import { useSystemStatus } from '../../hooks';
import type { ScreenProps } from '../routeTypes';
import { HistoryCard } from './chart/HistoryCard';
import { getPanelReading, listDeviceReadings, METRIC_DEFINITIONS } from './metrics';
import { ReadingAdvice } from './ReadingAdvice';
import { ReadingGlyph } from './ReadingGlyph';
import { useReadingAge } from './useReadingAge';
import { useReadingFormatter } from './useReadingFormatter';

export function HealthDetailScreen({ navigation, route }: ScreenProps<'HealthDetail'>) {
  const { systemId, metric } = route.params;
  const { t } = useTranslation();
  const formatValue = useReadingFormatter();
  const { system, devices } = useSystemStatus();
  const { isLastKnown, ageLabel } = useReadingAge();
  const { warningTone } = METRIC_DEFINITIONS[metric];
  const warningLabel = t(`health.metrics.${metric}.warning`);
  const panelReading = getPanelReading(system, metric);
  const deviceReadings = listDeviceReadings(devices, metric);

  return (
    <Screen
      title={t(`health.metrics.${metric}.title`)}
      subtitle={ageLabel}
      onBack={navigation.goBack}
    >
      <Card>
        <Inline gap={16} isWrapping>
          <ReadingGlyph reading={panelReading} isLastKnown={isLastKnown} size={36} />
          <Stack gap={0} style={{ flexGrow: 1 }}>
            <Text variant="title" color={panelReading.isWarning ? warningTone : 'text'}>
              {formatValue(metric, panelReading.value)}
            </Text>
            <Text variant="secondary">{t('names.panel')}</Text>
          </Stack>
          {panelReading.isWarning && metric !== 'mains' && (
            <Pill label={warningLabel} tone={warningTone} />
          )}
        </Inline>
        <ReadingAdvice
          panelReading={panelReading}
          warningDeviceNames={deviceReadings
            .filter(({ reading }) => reading.isWarning)
            .map(({ device }) => device.name)}
          isLastKnown={isLastKnown}
        />
      </Card>
      <HistoryCard metric={metric} />
      {deviceReadings.length > 0 && (
        <>
          <SectionLabel title={t('health.devices')} />
          <RowGroup>
            {deviceReadings.map(({ device, reading }) => (
              <Row
                key={device.id}
                testID="device-reading"
                title={device.name}
                subtitle={joinDetails(
                  device.room,
                  reading.isWarning && warningLabel,
                  !device.online && t('common.lastKnownLabel'),
                )}
                leading={
                  <DeviceIcon
                    kind={device.kind}
                    tone={reading.isWarning ? warningTone : undefined}
                  />
                }
                trailing={
                  <Inline gap={8}>
                    <Text
                      variant="secondaryStrong"
                      color={reading.isWarning ? warningTone : 'text'}
                    >
                      {formatValue(metric, reading.value)}
                    </Text>
                    <ReadingGlyph reading={reading} isLastKnown={isLastKnown || !device.online} />
                  </Inline>
                }
                onPress={() =>
                  navigation.navigate('DeviceDetail', { systemId, deviceId: device.id })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
