import { isAlwaysActive, isWalkTestSensor, SENSOR_TEST_TIMEOUT_SEC } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useFinishSensorTestMutation, useStartSensorTestMutation } from '../../../api/devicesApi';
import { Banner, Button, EmptyState, Row, RowGroup, Screen } from '../../../components';
import { useCanConfigurePanel, useConnection, useSystemStatus, useToast } from '../../../hooks';
import type { ScreenProps } from '../../routeTypes';
import { DisarmRequiredBanner } from '../../shared/DisarmRequiredBanner';
import { SensorChecklist } from './SensorChecklist';
import { SensorTestResult } from './SensorTestResult';

export function SensorTestScreen({ navigation, route }: ScreenProps<'SensorTest'>) {
  const { t } = useTranslation();
  const { systemId } = route.params;
  const { devices, sensorTest } = useSystemStatus();
  const { isOffline } = useConnection();
  const canConfigurePanel = useCanConfigurePanel();
  const { showError } = useToast();
  const [startTest, { isLoading: isStarting }] = useStartSensorTestMutation();
  const [finishTest, { isLoading: isFinishing }] = useFinishSensorTestMutation();
  const screenProps = {
    title: t('sensorTest.title'),
    onBack: navigation.goBack,
    testID: 'sensor-test-screen',
  };

  if (!devices.some((device) => isWalkTestSensor(device) || isAlwaysActive(device))) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="check-circle"
          title={t('sensorTest.empty')}
          actionLabel={t('devices.add.sensor')}
          onAction={() => navigation.navigate('AddSensor', { systemId })}
        />
      </Screen>
    );
  }

  const liveZoneBanner = (
    <Banner
      tone="warning"
      title={t('sensorTest.liveTitle')}
      message={t('sensorTest.liveMessage')}
    />
  );
  if (sensorTest) {
    return (
      <Screen
        {...screenProps}
        footer={
          <Button
            label={t('sensorTest.finish')}
            isPending={isFinishing}
            isDisabled={isOffline}
            onPress={() => finishTest(systemId).unwrap().catch(showError)}
          />
        }
      >
        {liveZoneBanner}
        <SensorChecklist sensorTest={sensorTest} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      subtitle={t('sensorTest.subtitle')}
      footer={
        <Button
          label={t('sensorTest.start')}
          isPending={isStarting}
          isDisabled={!canConfigurePanel}
          onPress={() => startTest(systemId).unwrap().catch(showError)}
        />
      }
    >
      <DisarmRequiredBanner message={t('sensorTest.disarmRequired')} />
      <SensorTestResult />
      <RowGroup>
        <Row
          icon={{ material: 'walk' }}
          title={t('sensorTest.walkTitle')}
          subtitle={t('sensorTest.walkMessage')}
        />
        <Row
          icon="clock"
          title={t('sensorTest.durationTitle', { minutes: SENSOR_TEST_TIMEOUT_SEC / 60 })}
          subtitle={t('sensorTest.durationMessage')}
        />
      </RowGroup>
      {liveZoneBanner}
    </Screen>
  );
}
