import { DARK_THEME, LIGHT_THEME, TONES } from '../../../mobile/src/theme/tokens';

/** WCAG relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const REQUIREMENTS = [
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background, 4.5],
    [foreground, 'surface', 4.5],
    [foreground, 'background', 4.5],
    ['textSecondary', background, 4.5],
  ]),
  ['onPrimary', 'primary', 4.5],
  ['onAlarm', 'alarm', 4.5],
  ['onAlarm', 'emergency', 4.5],
  ['outline', 'surface', 3],
];

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('meets WCAG contrast for every colour pair of the %s theme', (_name, { colors }) => {
  const failures = REQUIREMENTS.filter(
    ([foreground, background, minContrast]) =>
      getContrast(colors[foreground], colors[background]) < minContrast,
  );
  expect(failures).toEqual([]);
});
