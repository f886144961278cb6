import type { ScreenRegistry } from '../routeTypes';

export type CameraRoutes = {
  AddCamera: { systemId: string };
  Camera: { systemId: string; deviceId?: string; incidentId?: string };
};

export const CAMERA_SCREENS: ScreenRegistry<CameraRoutes> = {};
