import { useTranslation } from 'react-i18next';
import type { IconName } from '../content/Icon';
import { IconBadge } from '../content/IconBadge';
import { Text } from '../content/Text';
import { Inline } from '../layout/Stack';
import { useIsLargeText } from '../layout/useIsLargeText';
import { ConfirmationSheet } from './ConfirmationSheet';
import type { SheetProps } from './Sheet';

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
