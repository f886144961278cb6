import type { BackendMessage, PanelMessage } from '@vakta/core';
import { WebSocket } from 'ws';

const RECONNECT_DELAY_MS = 250;

export interface PanelCredentials {
  /** The backend's HTTP base URL. */
  url: string;
  serial: string;
  secret: string;
}

interface ConnectionListener {
  handleMessage(message: BackendMessage): void;
  /** Called once per connection, after its first configuration has been handled. */
  handleReady(): void;
}

function waitForEvent(socket: WebSocket, eventName: string): Promise<void> {
  return new Promise((resolve) => {
    const settlePromise = () => {
      socket.off(eventName, settlePromise).off('close', settlePromise);
      resolve();
    };
    socket.on(eventName, settlePromise).on('close', settlePromise);
  });
}

/** A panel's WebSocket, which reconnects by itself until `disconnect` is called. */
export function createPanelConnection(
  { url, serial, secret }: PanelCredentials,
  listener: ConnectionListener,
) {
  let socket: WebSocket | null = null;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isReady = false;
  let hasSent = false;
  let pingCount = 0;

  function handleFrame(source: WebSocket, message: BackendMessage): void {
    listener.handleMessage(message);
    if (isReady || message.type !== 'config') return;
    isReady = true;
    listener.handleReady();
    source.emit('ready');
  }

  function resetConnection(): void {
    clearTimeout(reconnectTimer);
    socket = null;
    isReady = false;
  }

  function connect(): void {
    if (socket) return;
    resetConnection();
    const newSocket = new WebSocket(`${url}/panel/v1`, { auth: `${serial}:${secret}` });
    socket = newSocket;
    newSocket.on('message', (data: Buffer) => {
      if (socket === newSocket) {
        handleFrame(newSocket, JSON.parse(data.toString()) as BackendMessage);
      }
    });
    newSocket.on('pong', (data) => newSocket.emit(`pong:${data.toString()}`));
    // `close` follows every error.
    newSocket.on('error', () => {});
    newSocket.on('close', () => {
      if (socket !== newSocket) return;
      resetConnection();
      // Real time: the injected clock does not move while it waits for this simulator.
      reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
    });
  }

  /** Frames that were already sent still arrive. */
  async function disconnect(): Promise<void> {
    const closingSocket = socket;
    resetConnection();
    if (!closingSocket) return;
    const closed = waitForEvent(closingSocket, 'close');
    closingSocket.close();
    await closed;
  }

  function sendMessage(message: PanelMessage): void {
    if (!isReady) return;
    socket?.send(JSON.stringify(message));
    hasSent = true;
  }

  async function flushMessages(): Promise<boolean> {
    if (socket && !isReady) await waitForEvent(socket, 'ready');
    if (socket?.readyState === WebSocket.OPEN) {
      // Frames are ordered, so the pong follows everything that either side sent before it.
      socket.ping(String(++pingCount));
      await waitForEvent(socket, `pong:${pingCount}`);
    }
    const result = hasSent;
    hasSent = false;
    return result;
  }

  return { connect, disconnect, sendMessage, flushMessages, isConnected: () => isReady };
}
