import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendTestAlarmMutation } from '../../api/incidentsApi';
import {
  Banner,
  Button,
  Card,
  Pill,
  Screen,
  SectionLabel,
  Stack,
  Text,
  useAnnouncement,
} from '../../components';
import { useFormatters, usePermission } from '../../hooks';
import { PushNotice } from '../push/PushNotice';
import type { ScreenProps } from '../routeTypes';
import { EmergencyButton } from './EmergencyButton';
import { PositionSharingSetting } from './PositionSharingSetting';

function HoldPractice() {
  const { t } = useTranslation();
  const [isCompleted, setIsCompleted] = useState(false);
  useAnnouncement(isCompleted ? t('emergency.practice.completedTitle') : undefined);
  return (
    <Card>
      <Stack align="center">
        <Pill tone="primary" icon="shield" label={t('emergency.practice.badge')} />
      </Stack>
      <EmergencyButton variant="practice" onTrigger={() => setIsCompleted(true)} />
      {isCompleted ? (
        <Banner
          tone="success"
          title={t('emergency.practice.completedTitle')}
          message={t('emergency.practice.completedMessage')}
        />
      ) : (
        <Text color="textSecondary" align="center">
          {t('emergency.practice.instruction')}
        </Text>
      )}
    </Card>
  );
}

function TestAlarm({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const [sendTestAlarm, { isLoading, isSuccess, error }] = useSendTestAlarmMutation();
  return (
    <Card>
      <Text color="textSecondary">{t('emergency.testAlarm.explanation')}</Text>
      <PushNotice />
      <Button
        label={t('emergency.testAlarm.send')}
        icon="bell"
        isPending={isLoading}
        onPress={() => sendTestAlarm(systemId)}
      />
      {isSuccess && (
        <Banner
          tone="success"
          title={t('emergency.testAlarm.sentTitle')}
          message={t('emergency.testAlarm.sentMessage')}
        />
      )}
      {error && <Banner tone="error" message={formatError(error)} />}
    </Card>
  );
}

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const canSendEmergency = usePermission('emergency');
  return (
    <Screen
      title={t('emergency.practice.title')}
      subtitle={t('emergency.practice.subtitle')}
      onBack={navigation.goBack}
    >
      {canSendEmergency && <HoldPractice />}
      <SectionLabel title={t('emergency.testAlarm.title')} />
      <TestAlarm systemId={route.params.systemId} />
      {canSendEmergency && (
        <>
          <SectionLabel title={t('emergency.position.settingSection')} />
          <PositionSharingSetting />
        </>
      )}
    </Screen>
  );
}
