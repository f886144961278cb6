import { pino, type Logger } from 'pino';

/** Omits every other property: pg errors carry row values, and child process errors arguments. */
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException) {
  return { type: name, message, code, stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
