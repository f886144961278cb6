import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  createEmailField,
  createEnumField,
  createIntegerField,
  createRule,
  createStringField,
  parseInput,
} from '@vakta/core';
import { object, type InferType } from 'yup';

const MIN_SECRET_LENGTH = 32;
const HTTP_SCHEMES = ['http', 'https'];
const PORT_RANGE = { min: 0, max: 65_535 };

function hasScheme(url: string, schemes: string[]): boolean {
  return URL.canParse(url) && schemes.includes(new URL(url).protocol.slice(0, -1));
}

/** A URL without a trailing slash. Its error omits the value, which may hold a password. */
function createUrlField(schemes: string[]) {
  return createStringField((value) => value.replace(/\/+$/, '')).test(
    createRule<string>('invalid', `be a URL with scheme ${schemes.join(' or ')}`, (value) =>
      hasScheme(value, schemes),
    ),
  );
}

function splitList(value: string): string[] {
  return value.split(/[\s,]+/).filter(Boolean);
}

const environmentSchema = object({
  DATABASE_URL: createUrlField(['postgres', 'postgresql']).required(),
  DATABASE_POOL_SIZE: createIntegerField({ min: 4, max: 500 }).default(20),
  SIGNING_SECRET: createStringField()
    .test(
      createRule<string>(
        'minLength',
        `have at least ${MIN_SECRET_LENGTH} characters`,
        (value) => value.length >= MIN_SECRET_LENGTH,
      ),
    )
    .required(),
  HOST: createStringField().default('127.0.0.1'),
  PORT: createIntegerField(PORT_RANGE).default(4000),
  TRUSTED_PROXY_COUNT: createIntegerField({ min: 0, max: 10 }).required(),
  CORS_ORIGINS: createStringField()
    .test(
      createRule<string>('invalid', 'be a comma-separated list of http or https origins', (value) =>
        splitList(value).every((origin) => hasScheme(origin, HTTP_SCHEMES)),
      ),
    )
    .default(''),
  METRICS_HOST: createStringField().default('127.0.0.1'),
  METRICS_PORT: createIntegerField(PORT_RANGE).default(9464),
  LOG_LEVEL: createEnumField(['debug', 'info', 'warn', 'error']).default('info'),
  GORUSH_URL: createUrlField(HTTP_SCHEMES).required(),
  IOS_BUNDLE_ID: createStringField().required(),
  IOS_CRITICAL_ALERTS: createEnumField(['true', 'false']).default('false'),
  KANNEL_URL: createUrlField(HTTP_SCHEMES).required(),
  KANNEL_USERNAME: createStringField().required(),
  KANNEL_PASSWORD: createStringField().required(),
  SMS_SENDER: createStringField().required(),
  SMS_REPORT_BASE_URL: createUrlField(HTTP_SCHEMES).required(),
  BARESIP_CONFIG_DIRECTORY: createStringField()
    .test(
      createRule<string>('invalid', 'contain the files config and accounts', (directory) =>
        ['config', 'accounts'].every((fileName) => existsSync(join(directory, fileName))),
      ),
    )
    .required(),
  SMTP_URL: createUrlField(['smtp', 'smtps']).required(),
  EMAIL_SENDER: createEmailField().required(),
  MEDIA_PLAYBACK_URL: createUrlField(HTTP_SCHEMES).required(),
  MEDIA_PUBLISH_URL: createUrlField(['rtsp', 'rtsps']).required(),
});

export type Environment = Omit<InferType<typeof environmentSchema>, 'CORS_ORIGINS'> & {
  CORS_ORIGINS: string[];
};

/** Throws `validation_failed` with every missing or invalid setting. A blank value is missing. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const values = Object.keys(environmentSchema.fields).map((name) => [
    name,
    variables[name]?.trim() || undefined,
  ]);
  const environment = parseInput(environmentSchema, Object.fromEntries(values));
  const origins = splitList(environment.CORS_ORIGINS).map((origin) => new URL(origin).origin);
  return { ...environment, CORS_ORIGINS: origins };
}
