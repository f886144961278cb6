import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseEnvironment } from '@vakta/backend/environment';
import { expect, test } from 'vitest';
import { createTestEnvironment } from '../../support/backendProcess';

const variables = {
  ...createTestEnvironment('gateway.invalid'),
  DATABASE_URL: 'postgres://database.invalid/vakta',
};

test('.env.example lists every setting, and no usable secret', () => {
  const example = parseEnv(
    readFileSync('.env.example', 'utf8').replace(/^# (?=[A-Z_]+=)|^#.*\n/gm, ''),
  );
  expect(Object.keys(example).sort()).toEqual(Object.keys(parseEnvironment(variables)).sort());
  expect(() => parseEnvironment(example)).toThrow('SIGNING_SECRET is required');
});

test('listens on loopback and allows no browser origin by default', () => {
  expect(parseEnvironment({ ...variables, HOST: ' ', PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    METRICS_HOST: '127.0.0.1',
    CORS_ORIGINS: [],
  });
});

test('ignores case, spaces and trailing slashes', () => {
  const environment = parseEnvironment({
    ...variables,
    LOG_LEVEL: ' WARN',
    MEDIA_PLAYBACK_URL: 'https://vakta.example.com/media/ ',
    CORS_ORIGINS: 'https://A.example.com/, http://b.example.com:81',
  });
  expect(environment).toMatchObject({
    LOG_LEVEL: 'warn',
    MEDIA_PLAYBACK_URL: 'https://vakta.example.com/media',
    CORS_ORIGINS: ['https://a.example.com', 'http://b.example.com:81'],
  });
});

test.each([
  ['SIGNING_SECRET', 'short', 'have at least 32 characters'],
  ['SMTP_URL', 'user:password@mail.example.com', 'be a URL with scheme smtp or smtps'],
  ['PORT', '70000', 'be an integer from 0 to 65535; received 70000'],
  ['CORS_ORIGINS', '*', 'be a comma-separated list of http or https origins'],
  ['BARESIP_CONFIG_DIRECTORY', 'deploy', 'contain the files config and accounts'],
])('rejects %s=%s', (name, value, requirement) => {
  expect(() => parseEnvironment({ ...variables, [name]: value })).toThrow(
    new RegExp(`^${name} must ${requirement}$`),
  );
});
