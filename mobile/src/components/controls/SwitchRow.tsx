import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Row, type RowProps } from '../content/Row';
import { Spinner } from '../feedback/Spinner';
import { Inline } from '../layout/Stack';
import { Touchable } from './Touchable';

const THUMB_OFFSET_DP = 18;

const Track = styled.View<{ $isOn: boolean }>`
  width: 46px;
  padding: 3px;
  border-radius: 14px;
  align-items: flex-start;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : theme.colors.outline)};
`;

const Thumb = styled.View`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${({ theme }) => theme.colors.onPrimary};
`;

export interface SwitchRowProps extends Pick<RowProps, 'title' | 'icon' | 'tone' | 'isDisabled'> {
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isPending?: boolean;
}

/** A row that is one switch: a tap anywhere on it toggles `value`. */
export function SwitchRow({ value, onChange, isPending, isDisabled, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET_DP : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-busy={isPending}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled || isPending}
      onPress={() => onChange(!value)}
    >
      <Inline>
        <View style={{ flex: 1 }}>
          <Row {...rowProps} />
        </View>
        {isPending && <Spinner />}
        <Track $isOn={value}>
          <Animated.View style={thumbStyle}>
            <Thumb />
          </Animated.View>
        </Track>
      </Inline>
    </Touchable>
  );
}
