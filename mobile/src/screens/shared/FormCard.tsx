import type { PropsWithChildren } from 'react';
import { Card } from '../../components';
import { SubmitButton, type Submission } from './SubmitButton';

interface FormCardProps extends PropsWithChildren {
  submitLabel: string;
  submission: Submission;
}

/** A short form, with its fields and submit button in one card. */
export function FormCard({ submitLabel, submission, children }: FormCardProps) {
  return (
    <Card gap={16}>
      {children}
      <SubmitButton label={submitLabel} submission={submission} />
    </Card>
  );
}
