import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Inline, Stack } from '../layout/Stack';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

export interface RowProps {
  title: string;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the badge of `icon`. Decorative: large text takes its space. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Must not be interactive when `onPress` is set. */
  trailing?: ReactNode;
  /** Moves a wide `trailing` below the text when they do not fit on one line. */
  isWrapping?: boolean;
  isDestructive?: boolean;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Replaces the visible text as the name of a pressable row. */
  accessibilityLabel?: string;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  isWrapping,
  isDestructive,
  onPress,
  hasChevron = !!onPress && !trailing && !isDestructive,
  isDisabled,
  accessibilityLabel,
  testID,
}: RowProps) {
  const isLargeText = useIsLargeText();
  const accessories = (
    <>
      {!!value && (
        <Text
          variant="secondary"
          style={isLargeText ? undefined : { maxWidth: '45%', textAlign: 'right' }}
        >
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  const content = (
    <Inline style={{ minHeight: 60, paddingVertical: 11 }}>
      {!isLargeText &&
        (leading ?? (icon && <IconBadge icon={icon} tone={isDestructive ? 'error' : tone} />))}
      <Inline isWrapping={isWrapping || isLargeText} isFlexible style={{ rowGap: 4 }}>
        <Stack
          gap={0}
          isFlexible={!isWrapping && !isLargeText}
          style={isLargeText ? { width: '100%' } : { flexGrow: 1, maxWidth: '100%' }}
        >
          <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
            {title}
          </Text>
          {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        </Stack>
        {accessories}
      </Inline>
      {hasChevron && <Icon name="chevron-right" size={18} color="textSecondary" />}
    </Inline>
  );
  if (!onPress) return <View testID={testID}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

/** Continues the `Row` above it, aligned with that row's text. */
export function RowDetails({ children }: PropsWithChildren) {
  const paddingLeft = useIsLargeText() ? 0 : 50;
  return (
    <Stack gap={4} style={{ marginTop: -6, paddingLeft, paddingBottom: 10 }}>
      {children}
    </Stack>
  );
}
