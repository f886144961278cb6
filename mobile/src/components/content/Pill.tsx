import styled from 'styled-components/native';
import { TONES, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const Capsule = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  align-items: center;
  gap: 5px;
  max-width: 100%;
  padding: 5px 11px;
  border-radius: 16px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

const Dot = styled.View<{ $tone: Tone }>`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].foreground]};
`;

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, hasDot }: PillProps) {
  const color = TONES[tone].foreground;
  return (
    <Capsule $tone={tone}>
      {hasDot && <Dot $tone={tone} />}
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Capsule>
  );
}
