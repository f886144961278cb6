import { Banner, Button } from '../../components';

export interface SubmitButtonProps {
  label: string;
  /** The submission state that `useSchemaForm` returns. */
  submission: { submitForm: () => void; isSubmitting: boolean; formError?: string };
  isDisabled?: boolean;
}

/** A form's submit button, below the error of its last submission. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {!!submission.formError && <Banner tone="error" message={submission.formError} />}
      <Button
        {...buttonProps}
        isPending={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
