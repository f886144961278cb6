// The logo in a 100 × 100 view box, shared by the Logo component and the asset script.

export const SHIELD_PATH =
  'M47.2 19.6a8 8 0 0 1 5.6 0l19 7.1a5 5 0 0 1 3.2 4.7V49c0 14.6-9.4 25.6-22.5 31.8a6 6 0 0 1-5 0C34.4 74.6 25 63.6 25 49V31.4a5 5 0 0 1 3.2-4.7z';
export const LETTER_PATH = 'M39.5 39 50 61.5 60.5 39';
export const LETTER_STROKE_WIDTH = 7;
export const BRAND_COLOR = '#4338CA';
