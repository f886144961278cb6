import type { ScreenRegistry } from '../routeTypes';
import { SignInScreen } from './SignInScreen';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  SmsSignIn: undefined;
  PasswordReset: { email?: string } | undefined;
};

export const AUTH_SCREENS: ScreenRegistry<AuthRoutes> = { SignIn: SignInScreen };
