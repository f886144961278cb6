import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { usePermission, useSystemStatus } from '../../hooks';

/** A screen whose content needs the permission `manageSettings`, which can end while it is open. */
export function SettingsFrame({
  title,
  footer,
  children,
}: PropsWithChildren<{ title: string; footer?: ReactNode }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useSystemStatus();
  const canManageSettings = usePermission('manageSettings');
  return (
    <Screen
      title={title}
      subtitle={system.name}
      onBack={navigation.goBack}
      footer={canManageSettings && footer}
    >
      {canManageSettings ? children : <EmptyState icon="lock" title={t('panelSettings.refused')} />}
    </Screen>
  );
}
