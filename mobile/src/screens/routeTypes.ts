import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AuthRoutes } from './auth/routes';
import type { CameraRoutes } from './cameras/routes';
import type { DeviceRoutes } from './devices/routes';
import type { HealthRoutes } from './health/routes';
import type { IncidentRoutes } from './incident/routes';
import type { MemberRoutes } from './members/routes';
import type { PanelSettingsRoutes } from './panelSettings/routes';
import type { ProfileRoutes } from './profile/routes';
import type { ReminderRoutes } from './reminders/routes';
import type { ScheduleRoutes } from './schedules/routes';
import type { SystemRoutes } from './systems/routes';

export type TabRoutes = Record<'Dashboard' | 'Devices' | 'History' | 'Settings', undefined>;

export type StackRoutes = AuthRoutes &
  CameraRoutes &
  DeviceRoutes &
  HealthRoutes &
  IncidentRoutes &
  MemberRoutes &
  PanelSettingsRoutes &
  ProfileRoutes &
  ReminderRoutes &
  ScheduleRoutes &
  SystemRoutes & {
    System: { systemId: string } & Partial<NavigatorScreenParams<TabRoutes>>;
  };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'System'>
>;

export type ScreenRegistry<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: ComponentType<ScreenProps<Name>>;
};

declare global {
  // React Navigation reads the types of `useNavigation` from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
