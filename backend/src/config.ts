import type { RateLimits } from './rateLimits';

export interface ServerConfig {
  /** Browser origins that may call the API. The phone app needs none. */
  corsOrigins: (string | RegExp)[];
  /** The number of reverse proxies whose X-Forwarded-For entry is trusted. */
  trustedProxyCount: number;
  /** Signs stream tokens and delivery report URLs. Identical in every process. */
  signingSecret: string;
  /** Base URLs of the media server, without a trailing slash. */
  media: { playbackUrl: string; publishUrl: string };
  rateLimits: RateLimits;
}
