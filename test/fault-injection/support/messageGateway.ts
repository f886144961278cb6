import { listenOnLoopback } from '../../support/listenOnLoopback';

/**
 * Starts the server that `createServer(recordAttempt)` returns. `recordAttempt` returns what the
 * server must do with a message: `accept`, `fail` or `hang`.
 */
export async function startMessageGateway(createServer) {
  const attempts = [];
  const behaviorByRecipient = new Map();
  const server = createServer((message) => {
    const behavior = behaviorByRecipient.get(message.recipient) ?? 'accept';
    attempts.push({ ...message, behavior, receivedAtMs: performance.now() });
    return behavior;
  });
  const getAttempts = (recipient, behavior) =>
    attempts.filter((attempt) => attempt.recipient === recipient && attempt.behavior === behavior);

  return {
    host: await listenOnLoopback(server),
    getAttempts,
    setBehavior: (recipient, behavior) => behaviorByRecipient.set(recipient, behavior),
    stop: () => server.close(),
  };
}
