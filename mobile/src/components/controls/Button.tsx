import { Children, isValidElement, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import { LAYOUT, type ColorName } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Spinner } from '../feedback/Spinner';
import { Inline } from '../layout/Stack';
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

const Face = styled.View<{ $colors: ButtonColors }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${LAYOUT.minTargetSize + 2}px;
  padding: 8px 14px;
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
  /** Uses a smaller label, for buttons inside rows and banners. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isPending,
  isDisabled,
  isCompact,
  accessibilityLabel,
  testID,
}: ButtonProps) {
  const { foreground } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      aria-label={accessibilityLabel ?? label}
      testID={testID}
      style={{ maxWidth: '100%' }}
    >
      <Face $colors={VARIANTS[variant]}>
        {isPending && <Spinner color={foreground} />}
        {!isPending && icon && <Icon name={icon} size={isCompact ? 16 : 18} color={foreground} />}
        <Text variant={isCompact ? 'secondaryStrong' : 'button'} color={foreground} align="center">
          {label}
        </Text>
      </Face>
    </Touchable>
  );
}

const MIN_BUTTON_WIDTH = 148;

/** Lays out buttons two per line, or one per line when width or text size requires it. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { fontScale, width } = useWindowDimensions();
  const minWidth = Math.min(MIN_BUTTON_WIDTH * fontScale, width / 2);
  return (
    <Inline gap={8} isWrapping>
      {Children.toArray(children).map((button, index) => (
        <View
          key={isValidElement(button) ? button.key : index}
          style={{ flexGrow: 1, flexBasis: '40%', minWidth }}
        >
          {button}
        </View>
      ))}
    </Inline>
  );
}
