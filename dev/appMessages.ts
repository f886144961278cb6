import type {
  Coordinates,
  LocationAccess,
} from '@vakta/mobile/src/platform/location/locationService';
import type { NotificationPermission } from '@vakta/mobile/src/platform/push/pushService';

/** What the console and the browser tests send to the dev app's window with `postMessage`. */
export type AppMessage =
  | { type: 'scan_code'; text: string }
  | { type: 'set_connectivity'; isConnected: boolean }
  | { type: 'set_camera_permission'; isGranted: boolean }
  | ({ type: 'move_phone' } & Coordinates)
  | { type: 'set_location_access'; access: Partial<LocationAccess> }
  | { type: 'set_notification_permission'; permission: NotificationPermission }
  | { type: 'set_push_registration'; isFailing: boolean };
