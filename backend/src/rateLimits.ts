interface RateLimit {
  maxCount: number;
  windowSec: number;
}

export const DEFAULT_RATE_LIMITS = {
  signUpsPerIp: { maxCount: 10, windowSec: 3600 },
  passwordAttemptsPerIp: { maxCount: 50, windowSec: 900 },
  /** Counts failures only. */
  passwordAttemptsPerAccount: { maxCount: 10, windowSec: 900 },
  codeRequestsPerIp: { maxCount: 20, windowSec: 3600 },
  codeRequestsPerAddress: { maxCount: 5, windowSec: 3600 },
  codeRequestsPerUser: { maxCount: 10, windowSec: 3600 },
  codeAttemptsPerIp: { maxCount: 50, windowSec: 900 },
  /** Counts failures only, across all codes sent to the address. */
  codeAttemptsPerAddress: { maxCount: 15, windowSec: 86_400 },
  invitationsPerUser: { maxCount: 40, windowSec: 86_400 },
  /** Counts failures only. */
  claimsPerUser: { maxCount: 20, windowSec: 3600 },
  contactTestsPerSystem: { maxCount: 5, windowSec: 3600 },
  testAlarmsPerUser: { maxCount: 10, windowSec: 3600 },
  cameraBindsPerIp: { maxCount: 30, windowSec: 600 },
  /** Counted per socket, in memory. A panel past it is read more slowly and loses nothing. */
  framesPerPanel: { maxCount: 200, windowSec: 1 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
