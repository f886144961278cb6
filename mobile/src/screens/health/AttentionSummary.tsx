import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FAULT_ICONS,
  Icon,
  INCIDENT_ICONS,
  joinDetails,
  Row,
  RowGroup,
  Sheet,
  type IconName,
} from '../../components';
import { useSystemStatus } from '../../hooks';
import { listAttentionItems, type AttentionItem } from './attentionItems';
import { useReadingFormatter } from './useReadingFormatter';

function describeProblem(
  problem: AttentionItem['problem'],
  t: TFunction,
): { title: string; icon: IconName } {
  switch (problem) {
    case 'smoke':
    case 'water':
      return { title: t(`devices.triggered.${problem}`), icon: INCIDENT_ICONS[problem] };
    case 'weak_signal':
      return { title: t('health.attention.weakSignal'), icon: 'bar-chart' };
    default:
      return { title: t(`names.faults.${problem}`), icon: FAULT_ICONS[problem] };
  }
}

/** One row for all open faults, so that the emergency button below it stays within reach. */
export function AttentionSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatValue = useReadingFormatter();
  const { system, devices } = useSystemStatus();
  const [isListVisible, setIsListVisible] = useState(false);

  const rows = listAttentionItems(system, devices).map(({ problem, device, reading }) => {
    const sourceName = device?.name ?? t('names.panel');
    const hasValue = reading && reading.value !== null && reading.metric !== 'mains';
    return {
      ...describeProblem(problem, t),
      subtitle: joinDetails(sourceName, hasValue && formatValue(reading.metric, reading.value)),
      onPress() {
        setIsListVisible(false);
        if (device) {
          navigation.navigate('DeviceDetail', { systemId: system.id, deviceId: device.id });
        } else if (reading) {
          navigation.navigate('HealthDetail', { systemId: system.id, metric: reading.metric });
        } else navigation.navigate('System', { systemId: system.id, screen: 'History' });
      },
    };
  });
  const [firstRow] = rows;
  if (!firstRow) {
    if (isListVisible) setIsListVisible(false);
    return null;
  }

  const title = t('health.attention.title', { count: rows.length });
  const summaryRow = {
    title,
    subtitle: joinDetails(...new Set(rows.map((row) => row.title))),
    icon: 'alert-triangle' as const,
    onPress: () => setIsListVisible(true),
  };
  const { icon, ...rowProps } = rows.length === 1 ? firstRow : summaryRow;
  return (
    <>
      <Card tone="warning" style={{ paddingTop: 0, paddingBottom: 0 }} testID="attention-summary">
        <Row {...rowProps} leading={<Icon name={icon} size={22} color="warning" />} />
      </Card>
      <Sheet isVisible={isListVisible} title={title} onClose={() => setIsListVisible(false)}>
        <RowGroup>
          {rows.map((row, index) => (
            <Row key={index} {...row} tone="warning" />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
