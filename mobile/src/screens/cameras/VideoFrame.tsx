import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import styled from 'styled-components/native';
import { useTheme } from '../../theme';

const Frame = styled.View`
  flex-direction: row;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.video};
`;

const styles = StyleSheet.create({
  // The content overlaps the spacer, so the frame takes the height of the taller one.
  spacer: { width: '100%', alignSelf: 'flex-start' },
  content: { width: '100%', marginLeft: '-100%' },
});

/** A dark surface that grows when large text needs more height. */
export function VideoFrame({
  aspectRatio = 16 / 9,
  children,
}: PropsWithChildren<{ aspectRatio?: number }>) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Frame>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.videoHighlight} />
            <Stop offset="1" stopColor={colors.video} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.spacer, { aspectRatio }]} />
      <View style={styles.content}>{children}</View>
    </Frame>
  );
}
