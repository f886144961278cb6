import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import {
  BRAND_COLOR,
  LETTER_PATH,
  LETTER_STROKE_WIDTH,
  SHIELD_PATH,
} from '../src/components/graphics/logoPaths';

const OUTPUT_DIRECTORY = 'mobile/assets';

interface IconSpecification {
  sizePx: number;
  /** The shield's size relative to its size in the logo. */
  scale: number;
  /** Absent for a transparent background. */
  backgroundRadius?: number;
}

const ICONS: Record<string, IconSpecification> = {
  'icon.png': { sizePx: 1024, scale: 1.05, backgroundRadius: 0 },
  // Android masks an adaptive icon to about the central 61%.
  'adaptive-icon.png': { sizePx: 1024, scale: 0.7 },
  // Android draws only the alpha channel of a notification icon.
  'notification-icon.png': { sizePx: 96, scale: 1.45 },
  'splash-icon.png': { sizePx: 512, scale: 1, backgroundRadius: 28 },
};

function createSvg({ scale, backgroundRadius }: IconSpecification): string {
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${backgroundRadius}" fill="${BRAND_COLOR}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <mask id="letter">
      <rect width="100" height="100" fill="white"/>
      <path d="${LETTER_PATH}" fill="none" stroke="black" stroke-width="${LETTER_STROKE_WIDTH}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    ${background}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${SHIELD_PATH}" fill="white" mask="url(#letter)"/>
    </g>
  </svg>`;
}

for (const [fileName, icon] of Object.entries(ICONS)) {
  const renderer = new Resvg(createSvg(icon), { fitTo: { mode: 'width', value: icon.sizePx } });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, renderer.render().asPng());
}
