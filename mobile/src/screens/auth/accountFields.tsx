import { MIN_PASSWORD_LENGTH } from '@vakta/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormPasswordField, FormTextField, type FieldBinding } from '../../components';

export type AddressKind = 'email' | 'phone';

type AccountFieldProps<Values extends FieldValues> = FieldBinding<Values> &
  TextInputProps & { label?: string; hint?: string };

export function NameField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.name')}
      hint={t('auth.fields.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField label={t('auth.fields.phone')} inputMode="tel" autoComplete="tel" {...props} />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormPasswordField
      label={t('auth.fields.newPassword')}
      hint={t('auth.fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      isNew
      {...props}
    />
  );
}
