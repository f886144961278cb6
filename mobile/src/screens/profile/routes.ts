import type { ScreenRegistry } from '../routeTypes';

export type ProfileRoutes = {
  Profile: undefined;
};

export const PROFILE_SCREENS: ScreenRegistry<ProfileRoutes> = {};
