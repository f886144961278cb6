import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the method, path and status. Headers, query strings and bodies hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path }: Request) => ({ method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      // The error handler logs the cause of a 500.
      err: () => undefined,
    },
    customLogLevel(_request, { statusCode }) {
      if (statusCode >= 500) return 'warn';
      return statusCode >= 400 ? 'info' : 'debug';
    },
  });
}
