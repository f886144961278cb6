import { systemClock } from './clock';
import type { ServerDependencies } from './context';
import { createPool } from './db/pool';
import type { Environment } from './environment';
import { createGorushGateway } from './gateways/gorush';
import { createKannelGateway } from './gateways/kannel';
import { createSmtpGateway } from './gateways/smtp';
import { createBaresipGateway } from './gateways/voice/baresip';
import { createLogger } from './logger';
import { DEFAULT_RATE_LIMITS } from './rateLimits';
import { buildSmsReportUrl } from './routes/operations/smsReports';

/** Constructs the production pool, clock, gateways and configuration. */
export function createDependencies(environment: Environment): ServerDependencies {
  const logger = createLogger(environment.LOG_LEVEL);
  return {
    logger,
    clock: systemClock,
    pool: createPool(environment.DATABASE_URL, environment.DATABASE_POOL_SIZE, logger),
    gateways: {
      push: createGorushGateway({
        url: environment.GORUSH_URL,
        iosBundleId: environment.IOS_BUNDLE_ID,
        hasCriticalAlerts: environment.IOS_CRITICAL_ALERTS === 'true',
      }),
      sms: createKannelGateway({
        url: environment.KANNEL_URL,
        username: environment.KANNEL_USERNAME,
        password: environment.KANNEL_PASSWORD,
        sender: environment.SMS_SENDER,
        buildReportUrl: (messageId) =>
          buildSmsReportUrl(environment.SMS_REPORT_BASE_URL, environment.SIGNING_SECRET, messageId),
      }),
      voice: createBaresipGateway(environment.BARESIP_CONFIG_DIRECTORY, systemClock),
      email: createSmtpGateway({
        url: environment.SMTP_URL,
        senderAddress: environment.EMAIL_SENDER,
      }),
    },
    config: {
      corsOrigins: environment.CORS_ORIGINS,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      signingSecret: environment.SIGNING_SECRET,
      media: {
        playbackUrl: environment.MEDIA_PLAYBACK_URL,
        publishUrl: environment.MEDIA_PUBLISH_URL,
      },
      rateLimits: DEFAULT_RATE_LIMITS,
    },
  };
}
