import { useNavigation } from '@react-navigation/native';
import type { DeviceKind } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, SectionLabel } from '../../components';
import { useAppDispatch, useAppSelector, useSystemStatus } from '../../hooks';
import { checklistDismissed, selectIsChecklistDismissed } from '../../store/slices/setupSlice';
import { usePushSetup } from '../push/usePushSetup';

const ALARM_RAISING_KINDS: DeviceKind[] = ['door', 'motion', 'smoke', 'water', 'panic'];

/** Shows an owner or admin what a system lacks to raise an alarm that reaches someone. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { system, devices, contactCount } = useSystemStatus();
  const push = usePushSetup();
  const systemId = system.id;
  const isDismissed = useAppSelector((state) => selectIsChecklistDismissed(state, systemId));

  const hasSensor = devices.some(({ kind }) => ALARM_RAISING_KINDS.includes(kind));
  // A registration in progress does not reopen a finished checklist.
  const isDismissible = hasSensor && (push.status === 'on' || push.status === 'pending');
  if (isDismissible && (isDismissed || contactCount > 0)) return push.permissionSheet;

  const steps = [
    {
      name: 'sensor',
      icon: 'radio',
      isDone: hasSensor,
      onPress: () => navigation.navigate('AddSensor', { systemId }),
    },
    {
      name: 'notifications',
      icon: 'bell',
      isDone: push.status === 'on',
      // Profile explains a failed registration.
      onPress: push.status === 'failed' ? () => navigation.navigate('Profile') : push.enablePush,
    },
    {
      name: 'contact',
      icon: 'phone',
      isDone: contactCount > 0,
      onPress: () => navigation.navigate('AlarmContact', { systemId }),
    },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const progress = t('common.countOfMax', { current: doneCount, max: steps.length });

  return (
    <>
      <SectionLabel
        title={t('panelSettings.setup.title')}
        detail={isDismissible ? undefined : progress}
        actionLabel={isDismissible ? t('panelSettings.setup.hide') : undefined}
        onAction={() => dispatch(checklistDismissed(systemId))}
      />
      <RowGroup testID="setup-checklist">
        {steps.map(({ name, icon, isDone, onPress }) => (
          <Row
            key={name}
            icon={isDone ? 'check' : icon}
            tone={isDone ? 'success' : 'warning'}
            title={t(`panelSettings.setup.${name}.title`)}
            subtitle={t(isDone ? 'common.done' : `panelSettings.setup.${name}.hint`)}
            onPress={isDone ? undefined : onPress}
          />
        ))}
      </RowGroup>
      {push.permissionSheet}
    </>
  );
}
