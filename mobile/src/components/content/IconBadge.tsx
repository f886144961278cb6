import styled from 'styled-components/native';
import { TONES, type ColorName, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_SIZE_DP = 38;
const BADGE_TONES = {
  ...TONES,
  onAlarm: { foreground: 'onAlarm', background: 'onAlarmTint' },
} as const;

const Square = styled.View<{ $size: number; $background: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => Math.round($size * 0.32)}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
  align-items: center;
  justify-content: center;
`;

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone | 'onAlarm';
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = DEFAULT_SIZE_DP }: IconBadgeProps) {
  const { foreground, background } = BADGE_TONES[tone];
  return (
    <Square $size={size} $background={background}>
      <Icon name={icon} size={Math.round(size * 0.5)} color={foreground} />
    </Square>
  );
}

/** Shows the first character of `name`. */
export function Avatar({ name }: { name: string }) {
  const { foreground, background } = TONES.primary;
  const [initial = ''] = name.trim();
  return (
    <Square $size={DEFAULT_SIZE_DP} $background={background} aria-hidden>
      <Text variant="button" color={foreground} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Square>
  );
}
