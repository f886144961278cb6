import type { AddressKind } from '../auth/accountFields';
import type { ScreenRegistry } from '../routeTypes';
import { ChangeNameScreen } from './ChangeNameScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ProfileScreen } from './ProfileScreen';
import { VerifyAddressScreen } from './VerifyAddressScreen';

export type ProfileRoutes = {
  Profile: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  /** Without `kind`, the user selects the kind of address that was invited. */
  VerifyAddress: { kind?: AddressKind };
};

export const PROFILE_SCREENS: ScreenRegistry<ProfileRoutes> = {
  Profile: ProfileScreen,
  ChangeName: ChangeNameScreen,
  ChangePassword: ChangePasswordScreen,
  VerifyAddress: VerifyAddressScreen,
};
