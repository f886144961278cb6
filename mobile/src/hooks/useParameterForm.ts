import type { CommandPayloads } from '@vakta/core';
import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import { useCommand } from './useCommand';
import { useSchemaForm } from './useSchemaForm';
import { useToast } from './useToast';

/**
 * A form that saves its changed fields with `parameter_save`: a device's, or without `deviceId`
 * the panel's. Unedited fields follow `storedValues`, which must keep its identity between changes.
 */
export function useParameterForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  storedValues: Values,
  deviceId?: string,
) {
  const { t } = useTranslation();
  const { sendCommand } = useCommand();
  const { showToast } = useToast();
  const schemaForm = useSchemaForm(schema, {
    defaultValues: storedValues,
    async onSubmit(values) {
      const changes = Object.entries(values).filter(([key, value]) => value !== storedValues[key]);
      if (changes.length > 0) {
        const payload = {
          deviceId,
          params: Object.fromEntries(changes),
        } as CommandPayloads['parameter_save'];
        const { error } = await sendCommand({ action: 'parameter_save', payload });
        if (error) throw error;
      }
      showToast(t('common.saved'));
    },
  });

  const { reset } = schemaForm.form;
  useEffect(
    () => reset(storedValues, { keepDirtyValues: true, keepErrors: true }),
    [reset, storedValues],
  );
  return schemaForm;
}
