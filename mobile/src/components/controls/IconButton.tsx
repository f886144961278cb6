import styled from 'styled-components/native';
import { LAYOUT, type ColorName } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { foreground: 'text', background: undefined },
  filled: { foreground: 'onPrimary', background: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  surface: { foreground: 'text', background: 'surface' },
} as const;

const Circle = styled.View<{ $background?: ColorName }>`
  height: ${LAYOUT.minTargetSize}px;
  border-radius: ${LAYOUT.minTargetSize / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $background }) => ($background ? theme.colors[$background] : 'transparent')};
`;

interface IconButtonProps {
  icon: IconName;
  /** The name that a screen reader speaks. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps) {
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      style={{ width: LAYOUT.minTargetSize }}
    >
      <Circle $background={background}>
        <Icon name={icon} size={22} color={foreground} />
      </Circle>
    </Touchable>
  );
}
