import { LEARN_TIMEOUT_SEC, SENSOR_KINDS, type SensorKind } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceIcon, LoadingState, Row, RowGroup, Screen } from '../../../components';
import { useCanConfigurePanel, useCommand, useSystemStatus } from '../../../hooks';
import type { ScreenProps } from '../../routeTypes';
import { DisarmRequiredBanner } from '../../shared/DisarmRequiredBanner';
import { LearnProgress } from './LearnProgress';
import { NewSensorForm } from './NewSensorForm';

interface LearnPeriod {
  kind: SensorKind;
  startMs: number;
  deadlineMs: number;
}

export function AddSensorScreen({ navigation }: ScreenProps<'AddSensor'>) {
  const { t } = useTranslation();
  const { devices } = useSystemStatus();
  const { sendCommand, isPending } = useCommand();
  const canConfigurePanel = useCanConfigurePanel();
  const [period, setPeriod] = useState<LearnPeriod | null>(null);

  async function startLearnMode(kind: SensorKind): Promise<void> {
    const { data: command } = await sendCommand({ action: 'sensor_learn', payload: { kind } });
    if (!command?.completedAt) return;
    const startMs = Date.parse(command.completedAt);
    setPeriod({ kind, startMs, deadlineMs: startMs + LEARN_TIMEOUT_SEC * 1000 });
  }

  const pairedSensor =
    period &&
    devices.find(({ zone, addedAt }) => {
      const addedAtMs = Date.parse(addedAt);
      return zone !== null && addedAtMs >= period.startMs && addedAtMs <= period.deadlineMs;
    });
  if (pairedSensor) return <NewSensorForm device={pairedSensor} onClose={navigation.goBack} />;

  const screenProps = { title: t('devices.add.sensor'), onBack: navigation.goBack };
  if (isPending) {
    return (
      <Screen {...screenProps}>
        <LoadingState message={t('devices.learn.starting')} />
      </Screen>
    );
  }
  if (period) {
    return (
      <Screen {...screenProps} subtitle={t(`names.deviceKinds.${period.kind}`)}>
        <LearnProgress
          {...period}
          onRetry={() => startLearnMode(period.kind)}
          onChangeKind={() => setPeriod(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} subtitle={t('devices.learn.chooseKind')}>
      <DisarmRequiredBanner message={t('devices.learn.disarmRequired')} />
      <RowGroup>
        {SENSOR_KINDS.map((kind) => (
          <Row
            key={kind}
            leading={<DeviceIcon kind={kind} />}
            title={t(`names.deviceKinds.${kind}`)}
            subtitle={t(`devices.purposes.${kind}`)}
            isDisabled={!canConfigurePanel}
            onPress={() => startLearnMode(kind)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
