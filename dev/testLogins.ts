import type { Role } from '@vakta/core';

export interface TestLogin {
  role: Role;
  name: string;
  email: string;
  phone: string;
  password: string;
}

export const TEST_PASSWORD = 'vakta-test';

function defineLogin(role: Role, name: string, phone: string): TestLogin {
  return { role, name, phone, email: `${name.toLowerCase()}@example.com`, password: TEST_PASSWORD };
}

/** The seeded accounts. */
export const TEST_LOGINS: Record<Role, TestLogin> = {
  owner: defineLogin('owner', 'Anna', '+46701740691'),
  admin: defineLogin('admin', 'Erik', '+46701740692'),
  arm: defineLogin('arm', 'Maja', '+46701740693'),
  viewer: defineLogin('viewer', 'Nils', '+46701740694'),
};
