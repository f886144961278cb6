import { formatPhone, type Membership } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery } from '../../api/membersApi';
import { EmptyState } from '../../components';
import { useLiveRefetch, usePermission, useSystemStatus } from '../../hooks';
import { QueryFallback } from '../shared/QueryFallback';

export function getMemberName({ userName, inviteTarget }: Membership): string {
  return userName ?? formatPhone(inviteTarget);
}

/** The system's members, kept current. While `members` is undefined, `fallback` says why. */
export function useMembers() {
  const { t } = useTranslation();
  const { system } = useSystemStatus();
  const canManage = usePermission('manageMembers');
  const query = useListMembersQuery(system.id, { skip: !canManage });
  useLiveRefetch(query);
  const { data, error, refetch } = query;

  if (!canManage) return { fallback: <EmptyState icon="lock" title={t('members.restricted')} /> };
  if (data) return { members: data.items };
  return { fallback: <QueryFallback error={error} onRetry={refetch} /> };
}
