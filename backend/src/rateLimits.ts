export interface RateLimit {
  maxCount: number;
  windowSec: number;
}

export const DEFAULT_RATE_LIMITS = {
  contactTestsPerSystem: { maxCount: 5, windowSec: 3600 },
  testAlarmsPerUser: { maxCount: 10, windowSec: 3600 },
  cameraBindsPerIp: { maxCount: 30, windowSec: 600 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
