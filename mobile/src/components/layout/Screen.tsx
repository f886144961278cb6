import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { Header, type HeaderProps } from './Header';
import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps, HeaderProps, PropsWithChildren {
  /** Centres content that is shorter than the screen. */
  isCentered?: boolean;
}

export function Screen({
  title,
  subtitle,
  headerRight,
  isCentered,
  children,
  ...frameProps
}: ScreenProps) {
  const contentStyle = useContentStyle(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        // Lets a keyboard scroll a screen that has no focusable content.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          contentStyle,
          { gap: 12 },
          isCentered && { justifyContent: 'center' },
        ]}
      >
        <Header title={title} subtitle={subtitle} headerRight={headerRight} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
