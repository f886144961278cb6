import { memo, useMemo } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path, Text as SvgText, type PathProps } from 'react-native-svg';
import { LABEL_FONT_SIZE } from '../../map/labels';
import { getWorldSizeDp, type MapCamera, type Viewport } from '../../map/mapCamera';
import type { MapPack } from '../../map/mapPack';
import { createScene, type MapLayerName } from '../../map/scene';
import { getMapColors, useTheme, type Theme } from '../../theme';

/** The margin drawn around the viewport, which a drag reveals without a redraw. */
export const OVERSCAN_DP = 160;

function getLayerStyles(theme: Theme, zoom: number): Record<MapLayerName, PathProps> {
  const colors = getMapColors(theme);
  const roadWidth = 3.5 * 1.7 ** (zoom - 15);
  const createStroke = (stroke: string, strokeWidth: number) => ({
    fill: 'none',
    stroke,
    strokeWidth,
  });
  return {
    sea: { fill: colors.water },
    land: { fill: colors.land },
    water: { fill: colors.water },
    buildings: { fill: colors.building },
    boundaries: createStroke(colors.boundary, 1),
    grid: createStroke(colors.grid, 1),
    minorRoads: createStroke(colors.minorRoad, roadWidth),
    majorRoads: createStroke(colors.majorRoad, roadWidth * 1.4 + 0.8),
  };
}

interface MapCanvasProps {
  pack: MapPack;
  viewport: Viewport;
  liveCamera: SharedValue<MapCamera>;
}

/** Draws `viewport` once, then follows `liveCamera` with a transform on the UI thread. */
export const MapCanvas = memo(function MapCanvas({ pack, viewport, liveCamera }: MapCanvasProps) {
  const theme = useTheme();
  const width = viewport.width + 2 * OVERSCAN_DP;
  const height = viewport.height + 2 * OVERSCAN_DP;
  const scene = useMemo(
    () => createScene(pack, { ...viewport, width, height }),
    [pack, viewport, width, height],
  );
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveCamera.get();
    return {
      transform: [
        { translateX: (viewport.x - x) * getWorldSizeDp(zoom) },
        { translateY: (viewport.y - y) * getWorldSizeDp(zoom) },
        { scale: 2 ** (zoom - viewport.zoom) },
      ],
    };
  });
  const layerStyles = getLayerStyles(theme, viewport.zoom);
  const textStyle = {
    y: LABEL_FONT_SIZE / 3,
    fontSize: LABEL_FONT_SIZE,
    fontFamily: theme.fonts.medium,
    textAnchor: 'middle',
  } as const;

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: -OVERSCAN_DP, top: -OVERSCAN_DP, width, height },
        // A redraw replaces this view, which would end a touch that had it as its target.
        { pointerEvents: 'none' },
        transformStyle,
      ]}
    >
      <Svg width={width} height={height} strokeLinecap="round" strokeLinejoin="round" aria-hidden>
        {scene.layers.map(
          ([name, pathData]) =>
            !!pathData && <Path key={name} d={pathData} {...layerStyles[name]} />,
        )}
        {scene.labels.map(({ kind, text, x, y, angleDeg }, index) => (
          <G
            key={index}
            transform={`translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${angleDeg.toFixed(1)})`}
          >
            <SvgText {...textStyle} fill="none" stroke={getMapColors(theme).land} strokeWidth={3}>
              {text}
            </SvgText>
            <SvgText {...textStyle} fill={theme.colors[kind === 'town' ? 'text' : 'textSecondary']}>
              {text}
            </SvgText>
          </G>
        ))}
      </Svg>
    </Animated.View>
  );
});
