import { once } from 'node:events';
import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { MAX_MESSAGE_BYTES, normalizeSerial, OFFLINE_TIMEOUT_SEC } from '@vakta/core';
import parseBasicAuth from 'basic-auth';
import PQueue from 'p-queue';
import { WebSocketServer } from 'ws';
import type { ServerContext } from '../context';
import type { StartedEpoch } from '../models/panels/connections';
import { createHandshakeBatch } from './handshakeBatch';
import { createHeartbeatBatch } from './heartbeatBatch';
import { PanelConnection } from './panelConnection';
import { BACKGROUND_PRIORITY, type PanelContext } from './panelContext';
import { createTaskGroup } from './taskGroup';

const BACKGROUND_POOL_FRACTION = 0.4;
const MAX_PENDING_HANDSHAKE_COUNT = 50_000;
/** Each connection of a panel holds a frame queue, and a pool connection while a frame waits. */
const MAX_CONNECTIONS_PER_PANEL = 3;
const IDLE_TIMEOUT_MS = 2 * OFFLINE_TIMEOUT_SEC * 1000;
const CLOSE_TIMEOUT_MS = 2000;
const CLOSE_CODE_GOING_AWAY = 1001;
const SERVER_OPTIONS = {
  noServer: true,
  path: '/panel/v1',
  maxPayload: MAX_MESSAGE_BYTES,
  closeTimeout: CLOSE_TIMEOUT_MS,
};

function destroySocket(this: Socket): void {
  this.destroy();
}

function refuseUpgrade(socket: Socket, status: 401 | 404 | 503): void {
  const headerLines = [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, 'Connection: close'];
  if (status === 401) headerLines.push('WWW-Authenticate: Basic realm="panel"');
  socket.end(`${headerLines.join('\r\n')}\r\nContent-Length: 0\r\n\r\n`, () => socket.destroy());
}

/** The WebSocket endpoint that panels connect to. */
export function createPanelEndpoint(serverContext: ServerContext) {
  const { pool, logger, metrics } = serverContext;
  const taskGroup = createTaskGroup(serverContext);
  const heartbeatBatch = createHeartbeatBatch(pool, taskGroup);
  const handshakeBatch = createHandshakeBatch(pool);
  const backgroundQueue = new PQueue({
    concurrency: Math.ceil(pool.options.max * BACKGROUND_POOL_FRACTION),
  });
  const context: PanelContext = { ...serverContext, taskGroup, heartbeatBatch, backgroundQueue };
  const webSocketServer = new WebSocketServer(SERVER_OPTIONS);
  /** A closed connection counts until its frames are handled. */
  const connectionCountBySerial = new Map<string, number>();
  let pendingHandshakeCount = 0;
  let isStopping = false;

  function adjustConnectionCount(serial: string, delta: number): void {
    const connectionCount = (connectionCountBySerial.get(serial) ?? 0) + delta;
    if (connectionCount > 0) connectionCountBySerial.set(serial, connectionCount);
    else connectionCountBySerial.delete(serial);
  }

  function canAcceptPanel(socket: Socket, serial: string): boolean {
    const isAtLimit = connectionCountBySerial.get(serial) === MAX_CONNECTIONS_PER_PANEL;
    return !isStopping && socket.readable && !isAtLimit;
  }

  async function acceptPanel(request: IncomingMessage, head: Buffer, panel: StartedEpoch) {
    const { socket } = request;
    const { serial } = panel;
    // Concurrent handshakes all pass the first check.
    if (!canAcceptPanel(socket, serial)) return refuseUpgrade(socket, 503);
    let startup = Promise.resolve();
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      socket.setTimeout(IDLE_TIMEOUT_MS, destroySocket);
      metrics.panelsConnected.inc();
      adjustConnectionCount(serial, 1);
      const connection = new PanelConnection(context, webSocket, { serial, epoch: panel.epoch });
      webSocket.on('close', () => {
        metrics.panelsConnected.dec();
        taskGroup.trackTask(
          connection.waitForFrames().then(() => adjustConnectionCount(serial, -1)),
        );
      });
      startup = connection.start(panel.systemId ?? undefined).catch((error: unknown) => {
        logger.error({ err: error }, 'sending the panel configuration failed');
        webSocket.terminate();
      });
    });
    // Holding the queue slot keeps accepted panels from accumulating unfinished work.
    await startup;
  }

  async function handleUpgrade(request: IncomingMessage, socket: Socket, head: Buffer) {
    socket.on('error', destroySocket);
    if (!webSocketServer.shouldHandle(request)) return refuseUpgrade(socket, 404);
    const credentials = parseBasicAuth(request);
    const serial = credentials && normalizeSerial(credentials.name);
    if (!serial) return refuseUpgrade(socket, 401);
    if (pendingHandshakeCount >= MAX_PENDING_HANDSHAKE_COUNT || !canAcceptPanel(socket, serial)) {
      return refuseUpgrade(socket, 503);
    }
    pendingHandshakeCount += 1;
    try {
      const panel = await handshakeBatch.startEpoch(serial, credentials.pass);
      if (!panel) return refuseUpgrade(socket, 401);
      await backgroundQueue.add(() => acceptPanel(request, head, panel), {
        priority: BACKGROUND_PRIORITY.handshake,
      });
    } catch (error) {
      logger.warn({ reason: (error as Error).message }, 'panel handshake failed');
      refuseUpgrade(socket, 503);
    } finally {
      pendingHandshakeCount -= 1;
    }
  }

  /** Stores every received frame and heartbeat. Resolves with true if there were any. */
  async function drainMessages(): Promise<boolean> {
    for (let hadMessages = false; ; hadMessages = true) {
      heartbeatBatch.flushHeartbeats();
      if (!(await taskGroup.waitForTasks())) return hadMessages;
    }
  }

  return {
    drainMessages,
    start(httpServer: Server): void {
      httpServer.on('upgrade', (request, socket: Socket, head) =>
        taskGroup.trackTask(handleUpgrade(request, socket, head)),
      );
    },
    /** Closes every socket, and stores the frames that arrived before the panel's close frame. */
    async stop(): Promise<void> {
      isStopping = true;
      taskGroup.stopRetries();
      webSocketServer.close();
      for (const socket of webSocketServer.clients) socket.close(CLOSE_CODE_GOING_AWAY);
      await once(webSocketServer, 'close');
      await drainMessages();
    },
  };
}
