import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { COLUMN_STYLE, Icon, Text, Touchable, type IconName } from '../components';
import type { TabRoutes } from '../screens/routeTypes';
import { LAYOUT } from '../theme';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'shield',
  Devices: 'grid',
  History: 'clock',
  Settings: 'settings',
};

const Bar = styled.View`
  position: relative;
  flex-direction: row;
  height: ${LAYOUT.tabBarHeight}px;
  padding: 0 8px;
  border-radius: ${LAYOUT.tabBarHeight / 2}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
  box-shadow: 0 4px 16px rgba(12, 12, 24, 0.14);
`;

/** Hides the content that has scrolled below the bar. */
const Backdrop = styled.View<{ $bottomInset: number }>`
  position: absolute;
  top: ${LAYOUT.tabBarHeight / 2}px;
  right: 0;
  bottom: ${({ $bottomInset }) => -$bottomInset}px;
  left: 0;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Capsule = styled.View<{ $isSelected: boolean }>`
  padding: 4px 14px;
  border-radius: 14px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primaryTint : theme.colors.surface};
`;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottom = Math.max(insets.bottom, LAYOUT.tabBarInset);

  return (
    <View style={[COLUMN_STYLE, { position: 'absolute', bottom }]}>
      <Backdrop $bottomInset={bottom} />
      <Bar role="tablist">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 }}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <Capsule $isSelected={isSelected}>
                <Icon name={TAB_ICONS[name]} size={20} color={color} />
              </Capsule>
              {/* The bar has a fixed size, like the platforms' own tab bars. */}
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={{ fontSize: 11 }}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Bar>
    </View>
  );
}
