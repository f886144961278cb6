import { LOW_BATTERY_PERCENT, MAX_SIGNAL_LEVEL } from '@vakta/core';
import Svg, { Rect } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';

// The glyphs are decorative: the parent's text or label states the reading.

interface GlyphProps {
  height?: number;
  color?: ColorName;
}

/** A null `percent` draws a dashed outline, which differs from an empty battery. */
export function BatteryGlyph({
  percent,
  height = 14,
  color,
}: GlyphProps & { percent: number | null }) {
  const { colors } = useTheme();
  return (
    <Svg width={height * 2} height={height} viewBox="0 0 28 14" aria-hidden>
      <Rect
        x={0.75}
        y={0.75}
        width={23.5}
        height={12.5}
        rx={3.5}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.3}
        strokeDasharray={percent === null ? [2.5, 2] : undefined}
      />
      <Rect x={25.5} y={4.5} width={2} height={5} rx={1} fill={colors.textSecondary} />
      {percent !== null && (
        <Rect
          x={3}
          y={3}
          width={Math.max(1.5, (19 * percent) / 100)}
          height={8}
          rx={1.6}
          fill={colors[color ?? (percent < LOW_BATTERY_PERCENT ? 'error' : 'success')]}
        />
      )}
    </Svg>
  );
}

export function SignalGlyph({
  level,
  height = 14,
  color = 'primary',
}: GlyphProps & { level: number | null }) {
  const { colors } = useTheme();
  return (
    <Svg width={height * 1.5} height={height} viewBox="0 0 21 14" aria-hidden>
      {Array.from({ length: MAX_SIGNAL_LEVEL }, (_, index) => {
        const barHeight = 4 + index * 2.5;
        const isFilled = index < (level ?? 0);
        return (
          <Rect
            key={index}
            x={index * 4.5}
            y={14 - barHeight}
            width={3}
            height={barHeight}
            rx={1.2}
            fill={isFilled ? colors[color] : colors.outline}
            fillOpacity={isFilled ? 1 : 0.35}
          />
        );
      })}
    </Svg>
  );
}
