import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: DerivedValue<number>;
  size: number;
  strokeWidth: number;
  color: ColorName;
  trackOpacity?: number;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackOpacity = 0,
}: ProgressRingProps) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const stroke = useTheme().colors[color];
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', stroke, strokeWidth };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round cap is drawn even for an arc of zero length.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <Svg width={size} height={size} aria-hidden>
      <Circle {...circleProps} strokeOpacity={trackOpacity} />
      <AnimatedCircle
        {...circleProps}
        animatedProps={arcProps}
        strokeDasharray={[circumference, circumference]}
        strokeLinecap="round"
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
