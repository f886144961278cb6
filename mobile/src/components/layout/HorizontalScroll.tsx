import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { LAYOUT } from '../../theme';

/** A row that scrolls across the screen's full width, including its gutters. */
export function HorizontalScroll({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -LAYOUT.gutter }}
      contentContainerStyle={{ gap: 12, paddingHorizontal: LAYOUT.gutter }}
    >
      {children}
    </ScrollView>
  );
}
