import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { LAYOUT, type ColorName } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Spinner } from '../feedback/Spinner';
import { Inline, Stack } from '../layout/Stack';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  outline: { foreground: 'text', background: 'surface', border: 'border' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  destructive: { foreground: 'error', background: 'errorTint' },
  emergency: { foreground: 'onAlarm', background: 'emergency' },
  text: { foreground: 'primary' },
} satisfies Record<string, ButtonColors>;

const Surface = styled.View<{ $colors: ButtonColors; $isCompact?: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  min-height: ${({ $isCompact }) => LAYOUT.minTargetSize + ($isCompact ? -8 : 2)}px;
  margin: ${({ $isCompact }) => ($isCompact ? 4 : 0)}px 0;
  padding: 8px 12px;
  border-radius: ${({ theme }) => theme.radii.button}px;
  border: 1.5px solid
    ${({ theme, $colors }) => ($colors.border ? theme.colors[$colors.border] : 'transparent')};
  background-color: ${({ theme, $colors }) => ($colors.background ? theme.colors[$colors.background] : 'transparent')};
`;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  /** Uses a smaller label and surface in the same touch target, for buttons inside rows. */
  isCompact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isPending,
  isDisabled,
  isCompact,
}: ButtonProps) {
  const { foreground } = VARIANTS[variant];
  const visibleIcon = useIsLargeText() ? undefined : icon;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      aria-label={label}
      style={{ maxWidth: '100%' }}
    >
      <Surface $colors={VARIANTS[variant]} $isCompact={isCompact}>
        {/* The hidden label keeps the button's size, so that its neighbours do not move. */}
        <Inline gap={8} style={{ flexShrink: 1, opacity: isPending ? 0 : 1 }}>
          {visibleIcon && <Icon name={visibleIcon} size={isCompact ? 16 : 18} color={foreground} />}
          <Text
            variant={isCompact ? 'secondaryStrong' : 'button'}
            color={foreground}
            align="center"
          >
            {label}
          </Text>
        </Inline>
        {isPending && (
          <Stack justify="center" style={StyleSheet.absoluteFill}>
            <Spinner color={foreground} />
          </Stack>
        )}
      </Surface>
    </Touchable>
  );
}

/** Lays out buttons two per line. A button whose label needs more width takes a whole line. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Inline gap={0} isWrapping style={{ margin: -4 }}>
      {Children.toArray(children).map((button, index) => (
        <View
          key={isValidElement(button) ? button.key : index}
          style={{ flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: 4 }}
        >
          {button}
        </View>
      ))}
    </Inline>
  );
}
