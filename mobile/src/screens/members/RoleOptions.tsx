import { ASSIGNABLE_ROLES, type AssignableRole, type Role } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Inline, Row, RowGroup, Stack, Touchable, type IconName } from '../../components';

export const ROLE_ICONS: Record<Role, IconName> = {
  owner: 'key',
  admin: 'sliders',
  arm: 'lock',
  viewer: 'eye',
};

interface RoleOptionsProps {
  value: Role;
  onChange: (role: AssignableRole) => void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('members.role')}>
      <RowGroup>
        {ASSIGNABLE_ROLES.map((role) => {
          const isSelected = role === value;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(role)}
            >
              <Inline>
                <Stack isFlexible>
                  <Row
                    icon={ROLE_ICONS[role]}
                    tone={isSelected ? 'primary' : 'neutral'}
                    title={t(`names.roles.${role}`)}
                    subtitle={t(`members.roleDescriptions.${role}`)}
                  />
                </Stack>
                <Icon
                  name={{ material: isSelected ? 'radiobox-marked' : 'radiobox-blank' }}
                  size={24}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              </Inline>
            </Touchable>
          );
        })}
      </RowGroup>
    </View>
  );
}
