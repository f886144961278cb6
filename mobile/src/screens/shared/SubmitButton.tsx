import { Banner, Button } from '../../components';

/** The submission state that `useSchemaForm` returns. */
export interface Submission {
  submitForm: () => void;
  isSubmitting: boolean;
  formError?: string;
}

/** A form's submit button, below the error of its last submission. */
export function SubmitButton({ label, submission }: { label: string; submission: Submission }) {
  return (
    <>
      {!!submission.formError && <Banner tone="error" message={submission.formError} />}
      <Button label={label} isPending={submission.isSubmitting} onPress={submission.submitForm} />
    </>
  );
}
