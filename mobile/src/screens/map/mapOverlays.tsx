import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Stack, Text } from '../../components';
import { getMetersPerDp, type MapCamera, type Viewport } from '../../map/mapCamera';
import { getMapColors, useTheme } from '../../theme';

const PIN_SIZE_DP = 20;
const CIRCLE_FILL_ALPHA_HEX = '22';
const SCALE_BACKGROUND_ALPHA_HEX = 'D9';

interface RadiusCircleProps {
  radiusM: number;
  viewport: Viewport;
  liveCamera: SharedValue<MapCamera>;
}

/** The pin, fixed at the centre of the map, inside a circle that is true to scale. */
export function RadiusCircle({ radiusM, viewport, liveCamera }: RadiusCircleProps) {
  const { colors } = useTheme();
  // A larger circle has its edge outside the viewport, and would only cost memory.
  const maxDiameterDp = viewport.width + viewport.height;
  const sizeStyle = useAnimatedStyle(() => {
    const diameterDp = Math.min(maxDiameterDp, (2 * radiusM) / getMetersPerDp(liveCamera.get()));
    return { width: diameterDp, height: diameterDp };
  });
  const circleStyle = { position: 'absolute', borderRadius: maxDiameterDp } as const;
  return (
    <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
      <Animated.View
        testID="map-circle"
        style={[
          circleStyle,
          {
            borderWidth: 2,
            borderColor: colors.primary,
            backgroundColor: colors.primary + CIRCLE_FILL_ALPHA_HEX,
          },
          sizeStyle,
        ]}
      />
      <View
        style={[
          circleStyle,
          {
            width: PIN_SIZE_DP,
            height: PIN_SIZE_DP,
            borderWidth: 3,
            borderColor: colors.surface,
            backgroundColor: colors.primary,
          },
        ]}
      />
    </Stack>
  );
}

interface ScaleBarProps {
  distanceM: number;
  label: string;
  liveCamera: SharedValue<MapCamera>;
}

export function ScaleBar({ distanceM, label, liveCamera }: ScaleBarProps) {
  const theme = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: distanceM / getMetersPerDp(liveCamera.get()),
  }));
  return (
    <View
      style={{
        position: 'absolute',
        top: 8,
        left: 10,
        paddingHorizontal: 6,
        paddingTop: 2,
        paddingBottom: 6,
        borderRadius: 8,
        backgroundColor: getMapColors(theme).land + SCALE_BACKGROUND_ALPHA_HEX,
      }}
    >
      <Text variant="caption" color="text">
        {label}
      </Text>
      <Animated.View
        testID="map-scale-bar"
        style={[
          { height: 6, borderWidth: 1, borderTopWidth: 0, borderColor: theme.colors.text },
          widthStyle,
        ]}
      />
    </View>
  );
}
