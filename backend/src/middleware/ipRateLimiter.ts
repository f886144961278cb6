import type { RequestHandler } from 'express';
import { rateLimit, type AugmentedRequest } from 'express-rate-limit';
import type { ServerContext } from '../context';
import type { RateLimitName } from '../rateLimits';
import { createRateLimitError, createRateLimitStore } from '../services/rateLimits';

/** Limits requests per IPv4 address or IPv6 subnet. */
export function createIpRateLimiter(
  context: ServerContext,
  name: Extract<RateLimitName, `${string}PerIp`>,
): RequestHandler {
  return rateLimit({
    store: createRateLimitStore(context, name),
    limit: context.config.rateLimits[name].maxCount,
    // The library's headers use the system time; the error handler sets Retry-After.
    legacyHeaders: false,
    handler(request, _response, next) {
      const { resetTime } = (request as AugmentedRequest).rateLimit!;
      next(createRateLimitError(context, name, resetTime!));
    },
  });
}
