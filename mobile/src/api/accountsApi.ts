import type {
  ChangePasswordRequest,
  PasswordResetConfirmRequest,
  PasswordResetRequest,
  SessionResponse,
  SignInRequest,
  SignUpRequest,
  SmsCodeRequest,
  SmsVerifyRequest,
  UpdateUserRequest,
  User,
  VerificationConfirmRequest,
  VerificationRequest,
} from '@vakta/core';
import { baseApi } from './baseApi';

export const {
  useSignUpMutation,
  useSignInMutation,
  useRequestSmsCodeMutation,
  useVerifySmsCodeMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useSignOutOthersMutation,
  useUpdateUserMutation,
  useDeleteAccountMutation,
  useChangePasswordMutation,
  useRequestVerificationMutation,
  useConfirmVerificationMutation,
} = baseApi.injectEndpoints({
  endpoints(build) {
    const defineMutation = <Result, Body>(method: string, url: string) =>
      build.mutation<Result, Body>({ query: (body) => ({ method, url, body }) });
    return {
      signUp: defineMutation<SessionResponse, SignUpRequest>('POST', '/auth/sign-up'),
      signIn: defineMutation<SessionResponse, SignInRequest>('POST', '/auth/sign-in'),
      requestSmsCode: defineMutation<void, SmsCodeRequest>('POST', '/auth/sms/request'),
      verifySmsCode: defineMutation<SessionResponse, SmsVerifyRequest>('POST', '/auth/sms/verify'),
      requestPasswordReset: defineMutation<void, PasswordResetRequest>(
        'POST',
        '/auth/password-reset/request',
      ),
      confirmPasswordReset: defineMutation<SessionResponse, PasswordResetConfirmRequest>(
        'POST',
        '/auth/password-reset/confirm',
      ),
      signOutOthers: defineMutation<void, void>('POST', '/auth/sign-out-others'),
      updateUser: defineMutation<User, UpdateUserRequest>('PATCH', '/me'),
      deleteAccount: defineMutation<void, void>('DELETE', '/me'),
      changePassword: defineMutation<User, ChangePasswordRequest>('PUT', '/me/password'),
      requestVerification: defineMutation<void, VerificationRequest>('POST', '/me/verifications'),
      confirmVerification: defineMutation<User, VerificationConfirmRequest>(
        'POST',
        '/me/verifications/confirm',
      ),
    };
  },
});
