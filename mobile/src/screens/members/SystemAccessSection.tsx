import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useRemoveMemberMutation } from '../../api/membersApi';
import { useDeleteSystemMutation } from '../../api/systemsApi';
import { Row, RowGroup, SectionLabel } from '../../components';
import { useAppDispatch, useSystemStatus, useToast } from '../../hooks';
import { systemRemoved } from '../../store/slices/systemsSlice';
import { ConfirmedActionRow } from '../shared/ConfirmedActionRow';

export function SystemAccessSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const { system, role, membershipId } = useSystemStatus();
  const { id: systemId, name: systemName } = system;
  const [removeMember] = useRemoveMemberMutation();
  const [deleteSystem] = useDeleteSystemMutation();

  function getExitProps(action: 'leaveSystem' | 'deleteSystem', sendRequest: () => Promise<void>) {
    return {
      isDestructive: true,
      title: t(`members.${action}.action`),
      question: t(`members.${action}.question`, { systemName }),
      message: t(`members.${action}.message`),
      async onConfirm() {
        await sendRequest();
        showToast(t(`members.${action}.done`, { systemName }));
        dispatch(systemRemoved(systemId));
      },
    };
  }

  return (
    <>
      <SectionLabel title={t(role === 'owner' ? 'members.ownership' : 'members.yourAccess')} />
      <RowGroup>
        {hasPermission(role, 'replacePanel') && (
          <Row
            icon="refresh-cw"
            title={t('members.replacePanel.title')}
            subtitle={system.panelSerial ?? t('members.replacePanel.noPanel')}
            onPress={() => navigation.navigate('ReplacePanel', { systemId })}
          />
        )}
        {hasPermission(role, 'transferOwnership') && (
          <Row
            icon="key"
            title={t('members.transfer.title')}
            onPress={() => navigation.navigate('TransferOwnership', { systemId })}
          />
        )}
        {hasPermission(role, 'deleteSystem') && (
          <ConfirmedActionRow
            icon="trash-2"
            {...getExitProps('deleteSystem', () => deleteSystem(systemId).unwrap())}
          />
        )}
        {hasPermission(role, 'leaveSystem') && (
          <ConfirmedActionRow
            icon="user-minus"
            {...getExitProps('leaveSystem', () =>
              removeMember({ systemId, id: membershipId }).unwrap(),
            )}
          />
        )}
      </RowGroup>
    </>
  );
}
