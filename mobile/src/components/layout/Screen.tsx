import type { PropsWithChildren, RefObject } from 'react';
import { ScrollView } from 'react-native';
import { Header, type HeaderProps } from './Header';
import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps, HeaderProps, PropsWithChildren {
  /** Centres content that is shorter than the screen. */
  isCentered?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}

export function Screen({
  title,
  subtitle,
  headerRight,
  isCentered,
  scrollRef,
  children,
  ...frameProps
}: ScreenProps) {
  const contentStyle = useContentStyle(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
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
