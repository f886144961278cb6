import { CODE_LIFETIME_SEC, formatPhone } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema, InferType } from 'yup';
import { toApiError } from '../../../api/apiError';
import { Banner, FormCodeField, Text } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import { PanelSerialField } from '../../shared/PanelSerialField';
import { FormCard } from '../../shared/FormCard';
import { NameField, NewPasswordField, type AddressKind } from '../accountFields';

export interface CodeFormProps<Schema extends AnyObjectSchema> {
  kind: AddressKind;
  address: string;
  /** The schema of the request that `confirmCode` sends. If it has a password, so does the form. */
  schema: Schema;
  submitLabel: string;
  confirmCode: (values: InferType<Schema>) => Promise<unknown>;
}

/** Asks for the code, and for a name or a panel serial once the backend requires one. */
export function CodeForm<Schema extends AnyObjectSchema>({
  kind,
  address,
  schema,
  submitLabel,
  confirmCode,
}: CodeFormProps<Schema>) {
  const { t } = useTranslation();
  const [requirement, setRequirement] = useState<'name_required' | 'panel_serial_required'>();
  const hasPassword = 'password' in schema.fields;
  const { control, ...submission } = useSchemaForm<AnyObjectSchema, Record<string, string>>(
    schema,
    {
      defaultValues: { [kind]: address, code: '', password: '', name: '', panelSerial: '' },
      onSubmit: (values) =>
        confirmCode(values).catch((error: unknown) => {
          const { code } = toApiError(error);
          const isRequirement = code === 'name_required' || code === 'panel_serial_required';
          if (!isRequirement || requirement) throw error;
          setRequirement(code);
        }),
      fieldByErrorCode: {
        invalid_code: 'code',
        name_required: 'name',
        panel_serial_required: 'panelSerial',
      },
    },
  );

  return (
    <FormCard
      submitLabel={requirement === 'name_required' ? t('auth.signUp.submit') : submitLabel}
      submission={submission}
    >
      <Text>
        {t(hasPassword ? 'auth.reset.sent' : 'auth.code.sent', {
          address: formatPhone(address).replaceAll(' ', '\u00a0'),
        })}
      </Text>
      <FormCodeField
        control={control}
        name="code"
        label={t('auth.fields.code')}
        hint={t('auth.code.validity', { minutes: CODE_LIFETIME_SEC / 60 })}
        autoFocus
        onSubmitEditing={submission.submitForm}
      />
      {hasPassword && (
        <NewPasswordField
          control={control}
          name="password"
          onSubmitEditing={submission.submitForm}
        />
      )}
      {requirement && <Banner message={t(`auth.code.${requirement}`)} />}
      {requirement === 'name_required' && (
        <NameField
          control={control}
          name="name"
          autoFocus
          onSubmitEditing={submission.submitForm}
        />
      )}
      {requirement === 'panel_serial_required' && (
        <PanelSerialField control={control} name="panelSerial" />
      )}
    </FormCard>
  );
}
