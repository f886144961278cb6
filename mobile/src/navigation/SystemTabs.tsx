import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useAppDispatch } from '../hooks';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import type { ScreenProps, TabRoutes } from '../screens/routeTypes';
import { SettingsScreen } from '../screens/systems/SettingsScreen';
import { systemOpened } from '../store/slices/systemsSlice';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function SystemTabs({ route }: ScreenProps<'System'>) {
  const dispatch = useAppDispatch();
  const { systemId } = route.params;
  useEffect(() => {
    dispatch(systemOpened(systemId));
  }, [dispatch, systemId]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Devices" component={DevicesScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
