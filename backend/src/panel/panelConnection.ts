import { setTimeout as sleep } from 'node:timers/promises';
import { requiresWritePath, VaktaError, type PanelEventCode, type PanelMessage } from '@vakta/core';
import type { WebSocket } from 'ws';
import { isTransientDatabaseError } from '../db/errors';
import type { ConnectionKey } from '../models/panels/connections';
import { createHeartbeat } from '../models/panels/heartbeats';
import { BUFFERED_EVENT_GRACE_MS } from '../services/alarm/applyEffect';
import { commitPanelMessage } from '../services/panels/commitPanelMessage';
import { FrameQueue, type Frame } from './frameQueue';
import { BACKGROUND_PRIORITY, type PanelContext } from './panelContext';
import { PanelSender } from './panelSender';
import { parsePanelMessage } from './parsePanelMessage';
import { SnapshotCache } from './snapshotCache';

type MessageOfType<Type> = Extract<PanelMessage, { type: Type }>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new VaktaError('malformed_request', 'frame must be a JSON object');
  }
}

function getMessageId(json: unknown): PanelMessage['id'] {
  const id = (json as { id?: unknown } | null | undefined)?.id;
  return typeof id === 'string' || typeof id === 'number' ? id : undefined;
}

/** One authenticated socket. Frames that arrived before it closed are still handled. */
export class PanelConnection {
  private readonly snapshotCache: SnapshotCache;
  private readonly sender: PanelSender;
  private readonly frameQueue: FrameQueue;
  /** The events that were left for the panel to repeat on its next connection. */
  private deferredCodes: Set<PanelEventCode> | undefined;

  constructor(
    private readonly context: PanelContext,
    private readonly socket: WebSocket,
    private readonly key: ConnectionKey,
  ) {
    this.snapshotCache = new SnapshotCache(context, key.serial);
    this.sender = new PanelSender(context, socket, key, this.snapshotCache);
    this.frameQueue = new FrameQueue(context, socket, (frame) => this.handleFrame(frame));
  }

  /** Resolves once every frame that has arrived is handled. */
  waitForFrames(): Promise<void> {
    return this.frameQueue.waitUntilEmpty();
  }

  /** Sends the configuration and any waiting commands, then starts reading. */
  async start(systemId: string | undefined): Promise<void> {
    const { context, socket, key, snapshotCache, frameQueue } = this;
    const unsubscribe = context.subscriptions.subscribe(`panel:${key.serial}`, (isReconnect) =>
      this.handleNotification(isReconnect),
    );
    snapshotCache.subscribeToSystem(systemId);
    socket.on('message', (data: Buffer) => frameQueue.enqueueFrame(data.toString()));
    socket.on('error', (error) =>
      context.logger.debug({ reason: error.message }, 'panel socket failed'),
    );
    socket.on('close', () => {
      unsubscribe();
      snapshotCache.close();
    });
    // The first status then finds the snapshot that the configuration was built from.
    socket.pause();
    await this.sender.deliverOutbox().finally(() => socket.resume());
  }

  private handleNotification(isReconnect: boolean): void {
    const { backgroundQueue, taskGroup } = this.context;
    const deliverOutbox = () => this.sender.deliverOutbox();
    taskGroup.trackTask(
      isReconnect
        ? backgroundQueue.add(deliverOutbox, { priority: BACKGROUND_PRIORITY.outboxReread })
        : deliverOutbox(),
    );
  }

  private async handleFrame({ text, receivedAt }: Frame): Promise<void> {
    let json: unknown;
    try {
      json = parseJson(text);
      const message = parsePanelMessage(json, this.key.serial);
      await this.context.taskGroup.retryOperation(() => this.handleMessage(message, receivedAt));
    } catch (error) {
      this.refuseMessage(error, getMessageId(json));
    }
  }

  private async handleMessage(message: PanelMessage, receivedAt: Date): Promise<void> {
    if (message.type === 'status') await this.handleStatus(message, receivedAt);
    else if (message.type === 'event') await this.handleEvent(message, receivedAt);
    else await this.commitMessage(message, receivedAt);
  }

  private async handleStatus(message: MessageOfType<'status'>, receivedAt: Date): Promise<void> {
    const { backgroundQueue, heartbeatBatch } = this.context;
    const snapshot = await this.snapshotCache.getSnapshot();
    if (snapshot && requiresWritePath(snapshot.state, message.body, receivedAt.getTime())) {
      // A regional power cut changes the status of every panel at once.
      await backgroundQueue.add(() => this.commitMessage(message, receivedAt), {
        priority: BACKGROUND_PRIORITY.status,
      });
    }
    heartbeatBatch.addHeartbeat(
      createHeartbeat(this.key, message.body, receivedAt, snapshot?.state.devices),
    );
  }

  private async handleEvent(message: MessageOfType<'event'>, receivedAt: Date): Promise<void> {
    const { id, body } = message;
    if (this.deferredCodes?.has('disarm') && id !== undefined) {
      // The panel repeats this event too. Applied ahead of the disarm, it would be a false alarm.
      if (body.code === 'intrusion' || body.code === 'tamper') return;
      // The repeated disarm would resolve this alarm, so the repeats get time to commit first.
      if (body.code === 'alarm' && !this.deferredCodes.has('alarm')) {
        await sleep(BUFFERED_EVENT_GRACE_MS);
      }
    }
    const { isStaleConnection } = await this.commitMessage(message, receivedAt);
    if (isStaleConnection) (this.deferredCodes ??= new Set()).add(body.code);
    else if (id !== undefined) this.sender.sendMessage({ type: 'event_ack', id });
  }

  private async commitMessage(message: PanelMessage, receivedAt: Date) {
    const { context, key } = this;
    const isOutOfOrder = this.deferredCodes !== undefined;
    const result = await commitPanelMessage(context, key, message, receivedAt, isOutOfOrder);
    this.snapshotCache.invalidateSnapshot();
    return result;
  }

  private refuseMessage(error: unknown, id: PanelMessage['id']): void {
    if (error instanceof VaktaError) {
      return this.sender.sendMessage({
        type: 'error',
        code: error.code,
        message: error.message,
        id,
      });
    }
    this.context.logger.error({ err: error }, 'panel message failed');
    // A shutdown ended the retries. The panel must keep the event for its next connection.
    if (isTransientDatabaseError(error)) return;
    const message = 'message could not be stored';
    this.sender.sendMessage({ type: 'error', code: 'internal_error', message, id });
  }
}
