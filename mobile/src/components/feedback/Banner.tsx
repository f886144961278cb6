import { clsx } from 'clsx';
import styled from 'styled-components/native';
import { LAYOUT, TONES, type Tone } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Stack } from '../layout/Stack';
import { useIsLargeText } from '../layout/useIsLargeText';
import { useAnnouncement } from './useAnnouncement';

export const ICON_BY_TONE: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
};

const Surface = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  gap: 12px;
  padding: 14px 16px;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  testID?: string;
}

export function Banner({
  title,
  message,
  tone = 'primary',
  icon,
  actionLabel,
  onAction,
  testID,
}: BannerProps) {
  const isLargeText = useIsLargeText();
  const color = TONES[tone].foreground;
  const isUrgent = tone === 'error' || tone === 'warning';
  useAnnouncement(clsx(isUrgent && (title ?? message)));
  return (
    <Surface $tone={tone} role={isUrgent ? 'alert' : 'status'} testID={testID}>
      {!isLargeText && <Icon name={icon ?? ICON_BY_TONE[tone]} color={color} />}
      <Stack gap={0} justify="center" isFlexible>
        {!!title && (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        )}
        {onAction && (
          <Touchable
            onPress={onAction}
            style={{ minHeight: LAYOUT.minTargetSize, marginBottom: -12, justifyContent: 'center' }}
          >
            <Text variant="bodyStrong" color={color} style={{ textDecorationLine: 'underline' }}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Surface>
  );
}
