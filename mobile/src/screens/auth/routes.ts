import type { Language } from '@vakta/core';
import type { ScreenRegistry } from '../routeTypes';
import { PasswordResetScreen } from './PasswordResetScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { SmsSignInScreen } from './SmsSignInScreen';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  SmsSignIn: { selectedLanguage?: Language };
  PasswordReset: { email: string; selectedLanguage?: Language };
};

export const AUTH_SCREENS: ScreenRegistry<AuthRoutes> = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  SmsSignIn: SmsSignInScreen,
  PasswordReset: PasswordResetScreen,
};
