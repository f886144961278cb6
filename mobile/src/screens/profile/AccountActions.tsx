import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation, useSignOutOthersMutation } from '../../api/accountsApi';
import { RowGroup } from '../../components';
import { useAppDispatch, useToast } from '../../hooks';
import { endSession } from '../../store/sessionThunks';
import { signOut } from '../../store/signOutThunks';
import { ConfirmedActionRow } from '../shared/ConfirmedActionRow';

export function AccountActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [signOutOthers] = useSignOutOthersMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  return (
    <RowGroup>
      <ConfirmedActionRow
        icon="log-out"
        title={t('profile.signOut.action')}
        question={t('profile.signOut.question')}
        message={t('profile.signOut.message')}
        onConfirm={async () => {
          if (!(await dispatch(signOut()))) showToast(t('profile.signOut.offline'), 'warning');
        }}
      />
      <ConfirmedActionRow
        icon="shield"
        title={t('profile.signOutOthers.action')}
        question={t('profile.signOutOthers.question')}
        message={t('profile.signOutOthers.message')}
        onConfirm={async () => {
          await signOutOthers().unwrap();
          showToast(t('profile.signOutOthers.done'));
        }}
      />
      <ConfirmedActionRow
        icon="trash-2"
        isDestructive
        title={t('profile.deleteAccount.action')}
        question={t('profile.deleteAccount.question')}
        message={t('profile.deleteAccount.message')}
        onConfirm={async () => {
          await deleteAccount().unwrap();
          await dispatch(endSession());
          showToast(t('profile.deleteAccount.done'));
        }}
      />
    </RowGroup>
  );
}
