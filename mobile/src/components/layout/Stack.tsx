import { View, type FlexStyle, type ViewProps } from 'react-native';
import type { Spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Fills the remaining space of the parent, and lets text inside it wrap. */
  isFlexible?: boolean;
}

/** Lays out its children in a column. */
export function Stack({ gap = 12, align, justify, isFlexible, style, ...viewProps }: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

/** Lays out its children in a row. */
export function Inline({
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }) {
  return (
    <Stack
      align="center"
      {...stackProps}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
