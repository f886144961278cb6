import type { Theme } from './tokens';

const LIGHT_MAP_COLORS = {
  land: '#EEF0E6',
  water: '#BFD8EA',
  grid: '#DADDD0',
  boundary: '#B4B2C6',
  building: '#DEDDD5',
  minorRoad: '#FFFFFF',
  majorRoad: '#FBE7B2',
};

const DARK_MAP_COLORS: typeof LIGHT_MAP_COLORS = {
  land: '#212236',
  water: '#0F2136',
  grid: '#303149',
  boundary: '#55577A',
  building: '#2C2D45',
  minorRoad: '#42445F',
  majorRoad: '#5E5A66',
};

export function getMapColors({ isDark }: Theme) {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
