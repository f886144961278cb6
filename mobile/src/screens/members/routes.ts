import type { ScreenRegistry } from '../routeTypes';

export type MemberRoutes = {
  Members: { systemId: string };
};

export const MEMBER_SCREENS: ScreenRegistry<MemberRoutes> = {};
