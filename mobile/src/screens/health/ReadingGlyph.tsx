import { scaleLinear } from 'd3-scale';
import Svg, { Circle, Path } from 'react-native-svg';
import { BatteryGlyph, SignalGlyph } from '../../components';
import { useTheme, type ColorName } from '../../theme';
import { METRIC_DEFINITIONS, type Reading } from './metrics';

const getColumnTop = scaleLinear([0, 30], [15, 5]).clamp(true);

interface ReadingGlyphProps {
  reading: Reading;
  isLastKnown: boolean;
  size?: number;
}

function getGlyphColor({ metric, value, isWarning }: Reading, isLastKnown: boolean): ColorName {
  if (isWarning) return METRIC_DEFINITIONS[metric].warningTone;
  if (value === null || isLastKnown) return 'outline';
  return metric === 'battery' || metric === 'mains' ? 'success' : 'primary';
}

/** A decorative drawing of the reading's level. */
export function ReadingGlyph({ reading, isLastKnown, size = 20 }: ReadingGlyphProps) {
  const { metric, value } = reading;
  const colorName = getGlyphColor(reading, isLastKnown);
  const color = useTheme().colors[colorName];
  if (metric === 'battery') {
    return <BatteryGlyph percent={value} height={size * 0.7} color={colorName} />;
  }
  if (metric === 'signal') {
    return <SignalGlyph level={value} height={size * 0.7} color={colorName} />;
  }
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {metric === 'mains' ? (
        <>
          <Path d="M13.5 2 4.5 13.5H11L10.5 22 19.5 10.5H13Z" />
          {value === 0 && <Path d="M3 3 21 21" />}
        </>
      ) : (
        <>
          <Path d="M8.8 13.6V4.4a3.2 3.2 0 0 1 6.4 0v9.2a5.2 5.2 0 1 1-6.4 0Z" />
          {value !== null && (
            <>
              <Path d={`M12 17V${getColumnTop(value)}`} />
              <Circle cx={12} cy={17.7} r={1.7} fill={color} />
            </>
          )}
        </>
      )}
    </Svg>
  );
}
