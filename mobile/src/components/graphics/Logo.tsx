import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_COLOR, LETTER_PATH, LETTER_STROKE_WIDTH, SHIELD_PATH } from './logoPaths';

export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={BRAND_COLOR} />
      <Path d={SHIELD_PATH} fill="white" />
      <Path
        d={LETTER_PATH}
        fill="none"
        stroke={BRAND_COLOR}
        strokeWidth={LETTER_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
