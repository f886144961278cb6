import type { Viewport } from './mapCamera';
import type { ScreenFeature } from './visibleFeatures';

export const LABEL_FONT_SIZE = 11;
const CHARACTER_WIDTH_DP = LABEL_FONT_SIZE * 0.58;
const LABEL_PADDING_DP = 9;
const PIN_CLEARANCE_DP = 19;
const MAX_LABEL_COUNT = 60;
const MIN_SEGMENT_TO_TEXT_RATIO = 0.5;

export interface MapLabel {
  kind: 'town' | 'road';
  text: string;
  x: number;
  y: number;
  angleDeg: number;
}

/** Largest town first. A label that the pin would cover moves below it. */
export function createTownLabels(towns: ScreenFeature[], { width, height }: Viewport): MapLabel[] {
  return [...towns]
    .sort((left, right) => Number(right.properties.population) - Number(left.properties.population))
    .flatMap(({ properties, parts }) =>
      parts.flat().map(([x, y]) => {
        const text = String(properties.name);
        const isUnderPin =
          Math.abs(x - width / 2) < (text.length * CHARACTER_WIDTH_DP + PIN_CLEARANCE_DP) / 2 &&
          Math.abs(y - height / 2) < PIN_CLEARANCE_DP;
        return {
          kind: 'town',
          text,
          x,
          y: isUnderPin ? height / 2 + PIN_CLEARANCE_DP : y,
          angleDeg: 0,
        };
      }),
    );
}

/** One upright label per road name, on its suitable straight segment nearest to the centre. */
export function createRoadLabels(roads: ScreenFeature[], { width, height }: Viewport): MapLabel[] {
  const getOffsetDp = ({ x, y }: MapLabel) => Math.hypot(x - width / 2, y - height / 2);
  const labelByName = new Map<string, MapLabel>();
  for (const { properties, parts } of roads) {
    const text = properties.name;
    if (typeof text !== 'string') continue;
    const textWidthDp = text.length * CHARACTER_WIDTH_DP;
    for (const part of parts) {
      part.forEach(([endX, endY], index) => {
        const [startX, startY] = part[index - 1] ?? [endX, endY];
        if (Math.hypot(endX - startX, endY - startY) <= textWidthDp * MIN_SEGMENT_TO_TEXT_RATIO) {
          return;
        }
        const angleDeg = (Math.atan((endY - startY) / (endX - startX)) * 180) / Math.PI;
        const label: MapLabel = {
          kind: 'road',
          text,
          x: (startX + endX) / 2,
          y: (startY + endY) / 2,
          angleDeg,
        };
        const previous = labelByName.get(text);
        const isClearOfPin = getOffsetDp(label) > textWidthDp / 2 + LABEL_PADDING_DP;
        if (isClearOfPin && (!previous || getOffsetDp(label) < getOffsetDp(previous))) {
          labelByName.set(text, label);
        }
      });
    }
  }
  return [...labelByName.values()].sort((left, right) => getOffsetDp(left) - getOffsetDp(right));
}

/** Drops each label that would overlap an earlier one. */
export function removeOverlappingLabels(candidates: MapLabel[]): MapLabel[] {
  const accepted: (MapLabel & { halfWidth: number; halfHeight: number })[] = [];
  for (const label of candidates) {
    const halfLength = (label.text.length * CHARACTER_WIDTH_DP) / 2;
    const angle = (label.angleDeg * Math.PI) / 180;
    const padding = label.kind === 'town' ? LABEL_PADDING_DP * 2 : LABEL_PADDING_DP;
    const halfWidth = Math.abs(Math.cos(angle)) * halfLength + padding;
    const halfHeight = Math.abs(Math.sin(angle)) * halfLength + padding;
    const hasOverlap = accepted.some(
      (other) =>
        Math.abs(other.x - label.x) < other.halfWidth + halfWidth &&
        Math.abs(other.y - label.y) < other.halfHeight + halfHeight,
    );
    if (!hasOverlap) accepted.push({ ...label, halfWidth, halfHeight });
    if (accepted.length === MAX_LABEL_COUNT) break;
  }
  return accepted;
}
