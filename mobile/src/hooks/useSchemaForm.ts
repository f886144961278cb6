import { parseInput, VaktaError, type FieldIssue } from '@vakta/core';
import { useState } from 'react';
import {
  get,
  set,
  useForm,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnySchema, InferType } from 'yup';
import { toApiError, type ApiErrorCode } from '../api/apiError';
import { useFormatters } from './useFormatters';
import { useServices } from './useRuntime';

type Parser = AnySchema | ((input: unknown) => FieldValues);
type ParsedValues<Schema> = Schema extends AnySchema
  ? InferType<Schema>
  : Schema extends (input: unknown) => infer Output
    ? Output
    : never;

interface SchemaFormOptions<Schema, Values extends FieldValues> {
  defaultValues: Values;
  /** Receives the normalized values. A rejection becomes a field error or `formError`. */
  onSubmit: (values: ParsedValues<Schema>) => unknown;
  /** The field under which each refusal is shown. */
  fieldByErrorCode?: Partial<Record<ApiErrorCode, FieldPath<NoInfer<Values>>>>;
}

/** A form that is validated by the schema, or the parse function, that the backend uses. */
export function useSchemaForm<Schema extends Parser, Values extends FieldValues>(
  schema: Schema,
  { defaultValues, onSubmit, fieldByErrorCode }: SchemaFormOptions<Schema, Values>,
) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { crashReporter } = useServices();
  const [submitError, setSubmitError] = useState<unknown>();
  const toFieldError = ({ rule, min = 0, max = 0 }: FieldIssue) => ({
    type: rule,
    message: t(`fieldRules.${rule}`, { min, max }),
  });

  const form = useForm<Values, unknown, FieldValues>({
    defaultValues: defaultValues as UseFormProps<Values>['defaultValues'],
    resolver(input) {
      const parser: Parser = schema;
      try {
        const values = typeof parser === 'function' ? parser(input) : parseInput(parser, input);
        return { values, errors: {} };
      } catch (error) {
        if (!(error instanceof VaktaError)) throw error;
        const errors: FieldErrors<Values> = {};
        for (const issue of error.details?.fields ?? []) {
          if (issue.rule === 'required' || !get(errors, issue.field)) {
            set(errors, issue.field, toFieldError(issue));
          }
        }
        return { values: {}, errors };
      }
    },
  });

  function showSubmitError(error: unknown): void {
    const { code, details } = toApiError(error);
    const field = fieldByErrorCode?.[code];
    const issues = (details?.fields ?? []).filter(
      (issue) => get(form.getValues(), issue.field) !== undefined,
    );
    for (const issue of issues) {
      form.setError(issue.field as FieldPath<Values>, toFieldError(issue));
    }
    if (field) {
      form.setError(field, { type: code, message: formatError(error) }, { shouldFocus: true });
    } else if (issues.length === 0) {
      setSubmitError(error);
    }
  }

  const { isDirty, isSubmitting } = form.formState;

  async function submitForm(): Promise<void> {
    if (isSubmitting) return;
    setSubmitError(undefined);
    const submittedInput = form.getValues();
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values as ParsedValues<Schema>);
        form.reset(submittedInput, { keepValues: true });
      } catch (error) {
        // Refusals and network failures are plain objects, so an Error is a defect.
        if (error instanceof Error) crashReporter.reportError(error);
        showSubmitError(error);
      }
    })();
  }

  return {
    form,
    control: form.control,
    submitForm,
    isSubmitting,
    /** False during submission, so that `onSubmit` can leave the screen. */
    hasUnsavedChanges: isDirty && !isSubmitting,
    formError: submitError ? formatError(submitError) : undefined,
  };
}
