import { createPanelConfig, type BackendMessage } from '@vakta/core';
import { WebSocket } from 'ws';
import type { ConnectionKey } from '../models/panels/connections';
import { takeOutboxEntries } from '../models/panels/outbox';
import type { PanelContext } from './panelContext';
import type { SnapshotCache } from './snapshotCache';

const CLOSE_CODE_REPLACED = 4000;
/** A panel that leaves more than this unread is disconnected. */
const MAX_BUFFERED_BYTES = 256 * 1024;

/** Writes one connection's frames, and delivers the panel's outbox in order. */
export class PanelSender {
  private isConfigSent = false;
  private isDeliveryRequested = false;
  private deliveryLoop: Promise<void> | undefined;

  constructor(
    private readonly context: PanelContext,
    private readonly socket: WebSocket,
    private readonly key: ConnectionKey,
    private readonly snapshotCache: SnapshotCache,
  ) {}

  sendMessage(message: BackendMessage): void {
    if (this.socket.readyState !== WebSocket.OPEN) return;
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  }

  /** Resolves once the entries committed before the call have been sent. */
  deliverOutbox(): Promise<void> {
    this.isDeliveryRequested = true;
    return (this.deliveryLoop ??= this.runDeliveryLoop());
  }

  private async runDeliveryLoop(): Promise<void> {
    try {
      while (this.isDeliveryRequested) {
        this.isDeliveryRequested = false;
        await this.context.taskGroup.retryOperation(() => this.deliverEntries());
      }
    } finally {
      this.deliveryLoop = undefined;
    }
  }

  // An entry is deleted before it is sent, so a crash loses a command but never repeats it.
  private async deliverEntries(): Promise<void> {
    if (this.socket.readyState !== WebSocket.OPEN) return;
    let entries = await takeOutboxEntries(this.context.pool, this.key).catch((error: unknown) => {
      // The statement may have committed, and its lost response may have held a configuration.
      this.isConfigSent = false;
      throw error;
    });
    if (!entries) return this.socket.close(CLOSE_CODE_REPLACED, 'replaced by a newer connection');
    if (!this.isConfigSent) {
      const snapshot = await this.snapshotCache.loadSnapshot();
      this.sendMessage({ type: 'config', ...createPanelConfig(snapshot?.state ?? null) });
      this.isConfigSent = true;
      entries = entries.filter(({ message }) => message.type !== 'config');
    }
    for (const { message, deadline } of entries) {
      // The panel may have been claimed by a system to which the cache is not yet subscribed.
      if (message.type === 'config') this.snapshotCache.invalidateSnapshot();
      if (!deadline || this.context.clock.now() < Date.parse(deadline)) this.sendMessage(message);
    }
  }
}
