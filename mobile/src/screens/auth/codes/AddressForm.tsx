import { parseInput, passwordResetRequestSchema, smsRequestSchema } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useSchemaForm, useServices } from '../../../hooks';
import { FormCard } from '../../shared/FormCard';
import { EmailField, PhoneField, type AddressKind } from '../accountFields';

const ADDRESS_PARSERS = {
  email: (input: unknown) => ({ address: parseInput(passwordResetRequestSchema, input).email }),
  phone: (input: unknown) => ({ address: parseInput(smsRequestSchema, input).phone }),
};

interface AddressFormProps {
  kind: AddressKind;
  defaultAddress: string;
  /** Receives the normalized address. */
  onSubmit: (address: string) => Promise<void>;
}

export function AddressForm({ kind, defaultAddress, onSubmit }: AddressFormProps) {
  const { t } = useTranslation();
  const { region } = useServices().device.getLocale();
  const { control, ...submission } = useSchemaForm(ADDRESS_PARSERS[kind], {
    defaultValues: { [kind]: defaultAddress, region },
    onSubmit: ({ address }) => onSubmit(address),
  });
  const AddressField = kind === 'email' ? EmailField : PhoneField;
  return (
    <FormCard submitLabel={t('auth.code.send')} submission={submission}>
      <AddressField
        control={control}
        name={kind}
        hint={t('auth.code.hint')}
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
    </FormCard>
  );
}
