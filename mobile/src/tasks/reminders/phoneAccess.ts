import type { PlatformServices } from '../../platform/platformServices';
import type { AppThunk } from '../../store/createAppStore';
import { accessChecked, type PhoneAccess } from '../../store/slices/remindersSlice';

export async function readPhoneAccess({ location, push }: PlatformServices): Promise<PhoneAccess> {
  const [access, notificationPermission] = await Promise.all([
    location.getAccess(),
    push.getPermission(),
  ]);
  return { ...access, notificationPermission };
}

export function refreshPhoneAccess(): AppThunk<Promise<PhoneAccess>> {
  return async (dispatch, _getState, { services }) =>
    dispatch(accessChecked(await readPhoneAccess(services))).payload;
}
