import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import { Button } from '../../../components';
import { AddressForm } from './AddressForm';
import { CodeForm, type CodeFormProps } from './CodeForm';
import { ResendButton } from './ResendButton';

interface CodeFlowProps<Schema extends AnyObjectSchema>
  extends Omit<CodeFormProps<Schema>, 'address'>, PropsWithChildren {
  defaultAddress?: string | null;
  requestCode: (address: string) => Promise<void>;
}

/** Asks for an address, then for the code that was sent to it. `children` head the first step. */
export function CodeFlow<Schema extends AnyObjectSchema>({
  defaultAddress,
  requestCode,
  children,
  ...formProps
}: CodeFlowProps<Schema>) {
  const { t } = useTranslation();
  const [address, setAddress] = useState(defaultAddress ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function submitAddress(newAddress: string): Promise<void> {
    await requestCode(newAddress);
    setAddress(newAddress);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <>
        {children}
        <AddressForm kind={formProps.kind} defaultAddress={address} onSubmit={submitAddress} />
      </>
    );
  }
  return (
    <>
      <CodeForm {...formProps} address={address} />
      <ResendButton onResend={() => requestCode(address)} />
      <Button
        label={t(`auth.code.changeAddress.${formProps.kind}`)}
        variant="text"
        onPress={() => setIsCodeSent(false)}
      />
    </>
  );
}
