import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import { useSchemaForm } from './useSchemaForm';
import { useToast } from './useToast';

/**
 * A form that saves only its changed fields, so that it reverts no other member's change.
 * Unedited fields follow `storedValues`, which must keep its identity between changes.
 */
export function usePatchForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  storedValues: Values,
  saveChanges: (changes: Partial<Values>) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const schemaForm = useSchemaForm(schema, {
    defaultValues: storedValues,
    async onSubmit(values) {
      const changes = Object.entries(values).filter(([key, value]) => value !== storedValues[key]);
      if (changes.length > 0) await saveChanges(Object.fromEntries(changes) as Partial<Values>);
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
