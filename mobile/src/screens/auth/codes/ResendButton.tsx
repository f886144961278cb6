import { CODE_RESEND_DELAY_SEC } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useServerNow, useToast } from '../../../hooks';

export function ResendButton({ onResend }: { onResend: () => Promise<void> }) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const nowMs = useServerNow(1000);
  const [requestedAtMs, setRequestedAtMs] = useState(nowMs);
  const remainingSec = CODE_RESEND_DELAY_SEC - (nowMs - requestedAtMs) / 1000;

  function resendCode(): void {
    setRequestedAtMs(nowMs);
    onResend().then(() => showToast(t('auth.code.resent')), showError);
  }

  return (
    <Button
      label={remainingSec > 0 ? t('auth.code.resendIn', { remainingSec }) : t('auth.code.resend')}
      variant="tinted"
      isDisabled={remainingSec > 0}
      onPress={resendCode}
    />
  );
}
