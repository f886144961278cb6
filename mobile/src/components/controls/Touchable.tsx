import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while pressed or disabled. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps) {
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, isDimmed && { opacity: 0.45 }]}
    />
  );
}
