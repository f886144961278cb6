import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil';

export const MINIMAL_STATUS = { battery: 87, signal: 4, tempC: 21.5, mains: true, arm: 'disarmed' };

/**
 * Connects a panel that has no logic and sends only what the test tells it to.
 * With `server.waitUntilIdle`, each send resolves once the backend has handled the frame.
 */
export async function connectRawPanel(server, { serial, secret }) {
  const socket = new WebSocket(`${server.url}/panel/v1`, { auth: `${serial}:${secret}` });
  const frames = [];
  let lastTimestampMs = 0;
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => socket.terminate());

  const getFrames = (type) => frames.filter((frame) => frame.type === type);

  async function exchangePing() {
    if (socket.readyState !== WebSocket.OPEN) return;
    socket.ping();
    await Promise.race([new Promise((resolve) => socket.once('pong', resolve)), closeCode]);
  }

  /** Resolves once every frame in either direction has arrived. */
  async function flushFrames() {
    await exchangePing();
    await server.waitUntilIdle?.();
    await exchangePing();
  }

  /** Each frame has its own `ts`, so that no event is a duplicate by accident. */
  function createFrame(type, body, fields = {}) {
    lastTimestampMs = Math.max(lastTimestampMs + 1, Date.now());
    return JSON.stringify({ serial, ts: lastTimestampMs, type, body, ...fields });
  }

  async function sendFrames(...texts) {
    for (const text of texts) socket.send(text);
    await flushFrames();
  }

  const sendAck = (commandId, fields = {}) =>
    sendFrames(createFrame('ack', { commandId, ok: true, ...fields }));

  return {
    socket,
    /** Resolves when the socket closes. */
    closeCode,
    getFrames,
    flushFrames,
    createFrame,
    sendFrames,
    sendAck,
    sendStatus: (body = {}) => sendFrames(createFrame('status', { ...MINIMAL_STATUS, ...body })),
    sendEvent: (body, fields = {}) => sendFrames(createFrame('event', body, fields)),
    waitForCommand: (commandId) =>
      waitUntil(() => getFrames('command').find((frame) => frame.commandId === commandId)),
    async close() {
      socket.close();
      await closeCode;
    },
  };
}
