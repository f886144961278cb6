export { useTheme } from 'styled-components/native';
export { AppThemeProvider } from './AppThemeProvider';
export { FONT_ASSETS } from './fontAssets';
export { getMapColors } from './mapColors';
export { LAYOUT, TONES, type ColorName, type Spacing, type Theme, type Tone } from './tokens';
