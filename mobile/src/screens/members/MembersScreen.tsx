import { MAX_MEMBER_COUNT, ROLES } from '@vakta/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconButton, Row, RowGroup, Screen, SectionLabel } from '../../components';
import type { ScreenProps } from '../routeTypes';
import { MemberRow } from './MemberRow';
import { ROLE_ICONS } from './RoleOptions';
import { useMembers } from './useMembers';

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>) {
  const { t } = useTranslation();
  const { members, fallback } = useMembers();
  if (!members) {
    return (
      <Screen title={t('members.title')} onBack={navigation.goBack}>
        {fallback}
      </Screen>
    );
  }

  const isListFull = members.length >= MAX_MEMBER_COUNT;
  return (
    <Screen
      title={t('members.title')}
      subtitle={t('common.countOfMax', { current: members.length, max: MAX_MEMBER_COUNT })}
      onBack={navigation.goBack}
      headerRight={
        !isListFull && (
          <IconButton
            icon="plus"
            variant="filled"
            label={t('members.invite.title')}
            onPress={() => navigation.navigate('InviteMember', route.params)}
          />
        )
      }
    >
      {isListFull && <Banner message={t('errors.member_limit_reached')} />}
      {[...new Set(members.map((member) => member.status))].map((status) => (
        <Fragment key={status}>
          {status === 'invited' && <SectionLabel title={t('members.invited')} />}
          <RowGroup>
            {members
              .filter((member) => member.status === status)
              .map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
          </RowGroup>
        </Fragment>
      ))}
      <SectionLabel title={t('members.roleGuide')} />
      <RowGroup>
        {ROLES.map((role) => (
          <Row
            key={role}
            icon={ROLE_ICONS[role]}
            tone="neutral"
            title={t(`names.roles.${role}`)}
            subtitle={t(`members.roleDescriptions.${role}`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
