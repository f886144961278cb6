import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, useTheme } from '../../theme';
import { FontScaleLimit } from '../content/FontScaleLimit';
import { IconButton } from '../controls/IconButton';
import { Divider } from './Card';

/** Content that every screen below the provider pins under the status bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenFrameProps {
  onBack?: () => void;
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  testID?: string;
}

export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: LAYOUT.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: LAYOUT.gutter,
};

/** The distance from the bottom edge that clears the floating tab bar. */
export function useTabBarClearance(): number {
  const insets = useSafeAreaInsets();
  return Math.max(insets.bottom, LAYOUT.tabBarInset) + LAYOUT.tabBarHeight + LAYOUT.gutter;
}

function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? tabBarClearance : insets.bottom + LAYOUT.gutter;
}

/** The content container style of the scroll view inside a `ScreenFrame` with the same props. */
export function useContentStyle({ onBack, footer }: ScreenFrameProps): ViewStyle {
  const bottomPadding = useBottomPadding();
  return {
    ...COLUMN_STYLE,
    flexGrow: 1,
    paddingTop: onBack ? 0 : LAYOUT.gutter,
    paddingBottom: footer ? LAYOUT.gutter : bottomPadding,
  };
}

export function ScreenFrame({
  onBack,
  footer,
  testID,
  children,
}: PropsWithChildren<ScreenFrameProps>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const banner = use(ScreenBannerContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={COLUMN_STYLE}>
        <FontScaleLimit maxScale={1.3}>{banner}</FontScaleLimit>
      </View>
      {onBack && (
        <View style={[COLUMN_STYLE, { paddingHorizontal: 4, paddingTop: 4 }]}>
          <IconButton icon="arrow-left" label={t('components.back')} onPress={onBack} />
        </View>
      )}
      {children}
      {!!footer && <Divider />}
      {!!footer && (
        <View style={[COLUMN_STYLE, { gap: 8, paddingTop: 12, paddingBottom: bottomPadding }]}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
