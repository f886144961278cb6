import { CAMERA_SCREENS } from '../screens/cameras/routes';
import { DEVICE_SCREENS } from '../screens/devices/routes';
import { HEALTH_SCREENS } from '../screens/health/routes';
import { INCIDENT_SCREENS } from '../screens/incident/routes';
import { MEMBER_SCREENS } from '../screens/members/routes';
import { PANEL_SETTINGS_SCREENS } from '../screens/panelSettings/routes';
import { PROFILE_SCREENS } from '../screens/profile/routes';
import { REMINDER_SCREENS } from '../screens/reminders/routes';
import { SCHEDULE_SCREENS } from '../screens/schedules/routes';
import { SYSTEM_SCREENS } from '../screens/systems/routes';
import { SystemTabs } from './SystemTabs';

export const SIGNED_IN_SCREENS = {
  // A sign-in opens the first screen, which is SystemList.
  ...SYSTEM_SCREENS,
  System: SystemTabs,
  ...CAMERA_SCREENS,
  ...DEVICE_SCREENS,
  ...HEALTH_SCREENS,
  ...INCIDENT_SCREENS,
  ...MEMBER_SCREENS,
  ...PANEL_SETTINGS_SCREENS,
  ...PROFILE_SCREENS,
  ...REMINDER_SCREENS,
  ...SCHEDULE_SCREENS,
};
