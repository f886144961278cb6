import { useTranslation } from 'react-i18next';
import type { IconName } from '../content/Icon';
import { IconBadge } from '../content/IconBadge';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Inline } from '../layout/Stack';
import { useIsLargeText } from '../layout/useIsLargeText';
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

interface PermissionSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  icon: IconName;
  message: string;
  /** Opens the operating system's prompt. */
  onContinue: () => void;
}

/** Explains why a permission is needed, before the operating system asks for it. */
export function PermissionSheet({
  icon,
  message,
  onContinue,
  ...sheetProps
}: PermissionSheetProps) {
  const isLargeText = useIsLargeText();
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...sheetProps}
      confirmLabel={t('components.continue')}
      cancelLabel={t('components.notNow')}
      onConfirm={onContinue}
    >
      <Inline gap={16} align="flex-start">
        {!isLargeText && <IconBadge icon={icon} size={56} />}
        <Text color="textSecondary">{message}</Text>
      </Inline>
    </ConfirmationSheet>
  );
}
