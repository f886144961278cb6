import { object, type InferType } from 'yup';
import {
  createEmailField,
  createEnumField,
  createMaxLengthRule,
  createRule,
  createStringField,
  createTextField,
} from '../validation';

export const LANGUAGES = ['en', 'sv', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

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
    (value) => value.length >= MIN_PASSWORD_LENGTH,
    { min: MIN_PASSWORD_LENGTH },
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
