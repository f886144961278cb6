import { randomInt, randomUUID } from 'node:crypto';
import type { ServerContext } from '@vakta/backend/context';
import { hashPassword } from '@vakta/backend/services/accounts/passwords';
import { generateSecret, hashSecret } from '@vakta/backend/services/secrets';
import type { Language, Role } from '@vakta/core';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../../testLogins';
import { insertRow } from './insertRow';

let passwordHash: Promise<string> | undefined;
// Sequential, because random numbers collide on the unique index within a few thousand users.
let nextSubscriberNumber = randomInt(2_000_000, 9_000_000);

export interface ScenarioUser extends TestLogin {
  userId: string;
  token: string;
  pushToken: string;
}

/** A valid Swedish mobile number. The fake gateways never dial it. */
export function generatePhone(): string {
  return `+4670${nextSubscriberNumber++}`;
}

export function generateLogin(role: Role): TestLogin {
  return {
    ...TEST_LOGINS[role],
    email: `${role}-${randomUUID().slice(0, 8)}@example.com`,
    phone: generatePhone(),
  };
}

/** Creates a verified account with one session that has a push token. */
export async function createScenarioUser(
  { pool, clock }: ServerContext,
  login: TestLogin,
  language: Language,
): Promise<ScenarioUser> {
  const createdAt = new Date(clock.now());
  const userId = await insertRow(pool, 'users', {
    name: login.name,
    email: login.email,
    is_email_verified: true,
    phone: login.phone,
    password_hash: await (passwordHash ??= hashPassword(TEST_PASSWORD)),
    language,
    created_at: createdAt,
  });
  const token = generateSecret();
  const pushToken = `push-${randomUUID()}`;
  await insertRow(pool, 'sessions', {
    user_id: userId,
    token_hash: hashSecret(token),
    push_token: pushToken,
    push_platform: 'android',
    created_at: createdAt,
  });
  return { ...login, userId, token, pushToken };
}
