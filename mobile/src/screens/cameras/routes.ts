import type { ScreenRegistry } from '../routeTypes';
import { AddCameraScreen } from './add/AddCameraScreen';
import { CameraScreen } from './view/CameraScreen';

export type CameraRoutes = {
  AddCamera: { systemId: string };
  /** `deviceId` is a camera, or the sensor for which a camera is selected. */
  Camera: { systemId: string; deviceId?: string; incidentId?: string };
};

export const CAMERA_SCREENS: ScreenRegistry<CameraRoutes> = {
  AddCamera: AddCameraScreen,
  Camera: CameraScreen,
};
