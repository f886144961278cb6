import { setTimeout as sleep } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import type { PanelContext } from './panelContext';

export interface Frame {
  text: string;
  receivedAt: Date;
}

/** A frame counts against the queue bound and the rate limit once per started 256 characters. */
const CHARACTERS_PER_UNIT = 256;
const MAX_QUEUED_UNIT_COUNT = 256;

function getUnitCount(frame: Frame): number {
  return 1 + Math.floor(frame.text.length / CHARACTERS_PER_UNIT);
}

/**
 * Handles one socket's frames in arrival order. A frame may be an alarm, so none is dropped:
 * a full queue pauses the socket, and an exceeded rate limit delays the next frame.
 */
export class FrameQueue {
  private readonly frames: Frame[] = [];
  private queuedUnitCount = 0;
  /** The time at which the rate limit's token bucket is full again. */
  private refilledAtMs = 0;
  private handlingLoop: Promise<void> | undefined;

  constructor(
    private readonly context: PanelContext,
    private readonly socket: WebSocket,
    /** Must not reject. */
    private readonly handleFrame: (frame: Frame) => Promise<void>,
  ) {}

  enqueueFrame(text: string): void {
    const frame = { text, receivedAt: new Date(this.context.clock.now()) };
    this.frames.push(frame);
    this.queuedUnitCount += getUnitCount(frame);
    if (this.queuedUnitCount >= MAX_QUEUED_UNIT_COUNT) this.socket.pause();
    if (this.frames.length > 1) return;
    this.handlingLoop = this.handleFrames();
    this.context.taskGroup.trackTask(this.handlingLoop);
  }

  async waitUntilEmpty(): Promise<void> {
    await this.handlingLoop;
  }

  private async handleFrames(): Promise<void> {
    for (let frame = this.frames[0]; frame; frame = this.frames[0]) {
      await this.handleFrame(frame);
      const delayMs = this.consumeTokens(getUnitCount(frame));
      if (delayMs > 0) await sleep(delayMs);
      this.frames.shift();
      this.queuedUnitCount -= getUnitCount(frame);
    }
    if (this.socket.isPaused) this.socket.resume();
  }

  /** Returns the time until the token bucket is no longer overdrawn. */
  private consumeTokens(unitCount: number): number {
    const { maxCount, windowSec } = this.context.config.rateLimits.framesPerPanel;
    const windowMs = windowSec * 1000;
    const nowMs = this.context.clock.now();
    this.refilledAtMs = Math.max(this.refilledAtMs, nowMs) + (unitCount * windowMs) / maxCount;
    return this.refilledAtMs - nowMs - windowMs;
  }
}
