import type { ServerConfig } from '@vakta/backend/config';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '@vakta/backend/rateLimits';
import { generateSecret } from '@vakta/backend/services/secrets';

const UNLIMITED_COUNT = 1_000_000;

export function createDevConfig(publicUrl: string): ServerConfig {
  const { hostname } = new URL(publicUrl);
  // Every dev client shares one address, so limits per IP address are lifted.
  const rateLimits = Object.entries(DEFAULT_RATE_LIMITS).map(([name, limit]) => [
    name,
    name.endsWith('PerIp') ? { ...limit, maxCount: UNLIMITED_COUNT } : limit,
  ]);
  return {
    corsOrigins: [
      new RegExp(`^http://(localhost|127\\.0\\.0\\.1|${hostname.replaceAll('.', '\\.')}):\\d+$`),
    ],
    trustedProxyCount: 0,
    signingSecret: generateSecret(),
    media: { playbackUrl: `${publicUrl}/dev/media`, publishUrl: `${publicUrl}/dev/media` },
    rateLimits: Object.fromEntries(rateLimits) as RateLimits,
  };
}
