import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Banner } from './Banner';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isPending,
  error,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {!!error && <Banner tone="error" message={error} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'emergency' : 'filled'}
            isPending={isPending}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('components.cancel')}
            variant="outline"
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
