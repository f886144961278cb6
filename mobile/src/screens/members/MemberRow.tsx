import { useNavigation } from '@react-navigation/native';
import type { Membership } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Avatar, IconBadge, Pill, Row } from '../../components';
import { useFormatters, useSystemStatus } from '../../hooks';
import { getMemberName } from './useMembers';

export function MemberRow({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { system, membershipId } = useSystemStatus();
  const isSelf = member.id === membershipId;
  const role = t(`names.roles.${member.role}`);
  const openMember = () =>
    navigation.navigate('MemberDetail', { systemId: system.id, membershipId: member.id });
  return (
    <Row
      testID="member-row"
      leading={
        member.userName ? (
          <Avatar name={member.userName} />
        ) : (
          <IconBadge icon="send" tone="warning" />
        )
      }
      title={getMemberName(member)}
      subtitle={
        member.expiresAt
          ? t('members.roleUntil', { role, date: formatDate(member.expiresAt, system.timeZone) })
          : role
      }
      trailing={isSelf && <Pill label={t('members.you')} tone="primary" />}
      onPress={isSelf || member.role === 'owner' ? undefined : openMember}
    />
  );
}
