import { canRoleExpire, type Membership } from '@vakta/core';
import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../components';
import { EndDateField } from './EndDateField';
import { RoleOptions } from './RoleOptions';

/** The `role` and `expiresAt` fields of a form. */
export function AccessFields<Values extends Pick<Membership, 'role' | 'expiresAt'>>({
  control,
}: {
  control: Control<Values, unknown, object>;
}) {
  const { t } = useTranslation();
  const { field: role } = useController({ control, name: 'role' as Path<Values> });
  const { field: expiresAt, fieldState } = useController({
    control,
    name: 'expiresAt' as Path<Values>,
  });
  const selectedRole = role.value as Values['role'];
  return (
    <>
      <SectionLabel title={t('members.role')} />
      <RoleOptions
        value={selectedRole}
        onChange={(newRole) => {
          role.onChange(newRole);
          if (!canRoleExpire(newRole)) expiresAt.onChange(null);
        }}
      />
      {canRoleExpire(selectedRole) && (
        <EndDateField
          value={expiresAt.value}
          onChange={expiresAt.onChange}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
