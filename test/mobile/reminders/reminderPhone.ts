import { act } from '@testing-library/react-native';
import { SITE_FIXTURES } from '../../../dev/server/scenarios/sites';
import { reminderUpdated } from '../../../mobile/src/store/slices/remindersSlice';
import { startRuntime, waitUntilSettled } from '../support';

export const HOME = { lat: SITE_FIXTURES.home.homeLat, lng: SITE_FIXTURES.home.homeLng };
export const getPositionNorth = (distanceM) => ({ ...HOME, lat: HOME.lat + distanceM / 111_195 });
export const AWAY = getPositionNorth(5000);

export function grantAccess(phone, access = {}, notificationPermission = 'granted') {
  phone.sendMessage({
    type: 'set_location_access',
    access: { permission: 'always', isPrecise: true, areServicesEnabled: true, ...access },
  });
  phone.sendMessage({ type: 'set_notification_permission', permission: notificationPermission });
}

export async function reopenApp(phone) {
  act(() => {
    phone.setForeground(false);
    phone.setForeground(true);
  });
  await waitUntilSettled();
}

/** Starts the runtime without React, and records its calls to the phone. */
export async function startPhone(options) {
  const phone = startRuntime({
    ...options,
    configurePhone(newPhone) {
      const { location, push } = newPhone.services;
      jest.spyOn(location, 'setGeofenceHandler');
      jest.spyOn(location, 'setGeofenceRegions');
      jest.spyOn(push, 'presentNotification');
      jest.spyOn(push, 'dismissNotification');
      options.configurePhone?.(newPhone);
    },
  });
  await waitUntilSettled();
  const { location, push } = phone.services;
  return {
    ...phone,
    getReminders: () => push.presentNotification.mock.calls.flat(),
    getRegions: () => location.setGeofenceRegions.mock.lastCall?.[0],
    /** Calls the task as the operating system does, and resolves when the task ends. */
    sendReport: (report) => location.setGeofenceHandler.mock.lastCall[0](report),
    async movePhone(...positions) {
      for (const position of positions) {
        phone.sendMessage({ type: 'move_phone', ...position });
        await waitUntilSettled();
      }
    },
  };
}

export async function setReminders(
  phone,
  { systemId },
  isEnabled,
  directions = ['leave', 'return'],
) {
  for (const direction of directions) {
    phone.runtime.store.dispatch(reminderUpdated({ systemId, direction, isEnabled }));
  }
  await waitUntilSettled();
}

/** A phone at `position` with full access and both reminders on, with the app in the background. */
export async function startPhoneWithReminders({ position = HOME, ...options }) {
  const phone = await startPhone({ ...options, configurePhone: grantAccess });
  await phone.movePhone(position);
  await setReminders(phone, options.scenario, true);
  phone.setForeground(false);
  await waitUntilSettled();
  return phone;
}
