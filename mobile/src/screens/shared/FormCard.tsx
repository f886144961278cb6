import type { PropsWithChildren } from 'react';
import { Card } from '../../components';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

interface FormCardProps extends PropsWithChildren, Omit<SubmitButtonProps, 'label'> {
  submitLabel: string;
}

/** A short form, with its fields and submit button in one card. */
export function FormCard({ submitLabel, children, ...buttonProps }: FormCardProps) {
  return (
    <Card gap={16}>
      {children}
      <SubmitButton label={submitLabel} {...buttonProps} />
    </Card>
  );
}
