import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { MultiOptionChips, OptionChips, type ChipGroupProps } from '../controls/OptionChips';
import { SwitchRow, type SwitchRowProps } from '../controls/SwitchRow';
import { Dropdown, type DropdownProps } from './Dropdown';
import {
  CodeField,
  NumberField,
  PasswordField,
  TextField,
  type NumberFieldProps,
  type PasswordFieldProps,
  type TextFieldProps,
} from './TextField';

export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

type BoundProps<Values extends FieldValues, Props> = FieldBinding<Values> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

function useValueBinding<Values extends FieldValues>(binding: FieldBinding<Values>) {
  const { field, fieldState } = useController(binding);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

function useTextBinding<Values extends FieldValues>(
  binding: FieldBinding<Values>,
  parseText: (text: string) => unknown = (text) => text,
) {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: String(field.value ?? ''),
    onChangeText: (text: string) => field.onChange(parseText(text)),
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

/** Returns null for blank text, and non-numeric text unchanged so that the schema rejects it. */
function parseInteger(text: string): number | string | null {
  const digits = text.replace(/\s/g, '');
  if (digits === '') return null;
  return /^\d{1,15}$/.test(digits) ? Number(digits) : text;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, TextFieldProps>) {
  return <TextField {...props} {...useTextBinding({ control, name })} />;
}

export function FormPasswordField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, PasswordFieldProps>) {
  return <PasswordField {...props} {...useTextBinding({ control, name })} />;
}

export function FormCodeField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, TextFieldProps>) {
  return <CodeField {...props} {...useTextBinding({ control, name })} />;
}

export function FormNumberField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, NumberFieldProps>) {
  return <NumberField {...props} {...useTextBinding({ control, name }, parseInteger)} />;
}

export function FormDropdown<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, DropdownProps<string>>) {
  return <Dropdown<string> {...props} {...useValueBinding({ control, name })} />;
}

export function FormOptionChips<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ChipGroupProps<unknown, unknown>>) {
  return <OptionChips<unknown> {...props} {...useValueBinding({ control, name })} />;
}

export function FormMultiOptionChips<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ChipGroupProps<unknown, unknown[]>>) {
  return <MultiOptionChips<unknown> {...props} {...useValueBinding({ control, name })} />;
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, SwitchRowProps>) {
  const { value, onChange } = useValueBinding({ control, name });
  return <SwitchRow {...props} value={!!value} onChange={onChange} />;
}
