import { object, type InferType } from 'yup';
import {
  createEmailField,
  createEnumField,
  createMaxLengthRule,
  createPhoneField,
  createRegionField,
  createRule,
  createSerialField,
  createStringField,
  createTextField,
  normalizePastedText,
} from '../validation';

export const LANGUAGES = ['en', 'sv', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_SEC = 10 * 60;
export const CODE_RESEND_DELAY_SEC = 30;

export interface User {
  id: string;
  name: string;
  email: string | null;
  isEmailVerified: boolean;
  /** Always verified. */
  phone: string | null;
  hasPassword: boolean;
  language: Language;
  /** The token that the requesting session registered. */
  pushToken: string | null;
  createdAt: string;
}

export interface SessionResponse {
  token: string;
  user: User;
}

const passwordField = createStringField().required().test(createMaxLengthRule(MAX_PASSWORD_LENGTH));
const newPasswordField = passwordField.test(
  createRule<string>(
    'minLength',
    `have at least ${MIN_PASSWORD_LENGTH} characters`,
    (value) => value === '' || value.length >= MIN_PASSWORD_LENGTH,
    { min: MIN_PASSWORD_LENGTH },
  ),
);

const codeField = createStringField((value) =>
  normalizePastedText(value).replace(/[\s\p{Pd}.]/gu, ''),
)
  .required()
  .test(
    createRule<string>(
      'code',
      `have ${CODE_LENGTH} digits`,
      (value) => value === '' || (value.length === CODE_LENGTH && /^\d+$/.test(value)),
    ),
  );

export const signUpSchema = object({
  name: createTextField().required(),
  email: createEmailField().required(),
  password: newPasswordField,
  language: createEnumField(LANGUAGES).default('en'),
});
export type SignUpRequest = InferType<typeof signUpSchema>;

export const signInSchema = object({
  email: createEmailField().required(),
  password: passwordField,
});
export type SignInRequest = InferType<typeof signInSchema>;

export const smsRequestSchema = object({
  phone: createPhoneField().required(),
  region: createRegionField(),
  /** The language of the SMS, and of the account if it is new. */
  language: createEnumField(LANGUAGES),
});
export type SmsCodeRequest = InferType<typeof smsRequestSchema>;

export const smsVerifySchema = smsRequestSchema.shape({ code: codeField, name: createTextField() });
export type SmsVerifyRequest = InferType<typeof smsVerifySchema>;

export const passwordResetRequestSchema = object({ email: createEmailField().required() });
export type PasswordResetRequest = InferType<typeof passwordResetRequestSchema>;

export const passwordResetConfirmSchema = passwordResetRequestSchema.shape({
  code: codeField,
  password: newPasswordField,
  panelSerial: createSerialField(),
});
export type PasswordResetConfirmRequest = InferType<typeof passwordResetConfirmSchema>;

export const updateUserSchema = object({
  name: createTextField().required().optional(),
  language: createEnumField(LANGUAGES),
});
export type UpdateUserRequest = InferType<typeof updateUserSchema>;

export const changePasswordSchema = object({
  /** Required if the account has a password. */
  currentPassword: passwordField.optional(),
  password: newPasswordField,
});
export type ChangePasswordRequest = InferType<typeof changePasswordSchema>;

export const verificationRequestSchema = object({
  email: createEmailField().required().optional(),
  phone: createPhoneField().required().optional(),
  region: createRegionField(),
}).test({
  name: 'singleAddress',
  message: 'body must have exactly one of email and phone',
  test: ({ email, phone }) => (email === undefined) !== (phone === undefined),
});
export type VerificationRequest = InferType<typeof verificationRequestSchema>;

export const verificationConfirmSchema = verificationRequestSchema.shape({ code: codeField });
export type VerificationConfirmRequest = InferType<typeof verificationConfirmSchema>;
