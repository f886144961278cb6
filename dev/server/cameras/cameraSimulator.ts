import type { CancelTimer } from '@vakta/backend/clock';
import { MEDIA_AUTH_PATH } from '@vakta/backend/routes/cameras/mediaAuth';
import { CAMERA_PATH, HEARTBEAT_INTERVAL_SEC } from '@vakta/core';
import type { DevContext } from '../devContext';
import type { Simulator } from '../simulator';
import { postJson } from './postJson';

const SIGNAL_LEVEL = 4;

export interface CameraIdentity {
  deviceId: string;
  serial: string;
  secret: string;
}

/** A bound camera that uses the real heartbeat route and authentication hook. */
export class CameraSimulator implements Simulator {
  isPublishing = false;
  private hasSentRequest = false;
  private pendingRequests = Promise.resolve();
  private cancelHeartbeat?: CancelTimer;

  constructor(
    private readonly devContext: DevContext,
    readonly identity: CameraIdentity,
  ) {}

  /** Sends a heartbeat now and then every 30 s. */
  start(): Promise<void> {
    this.cancelHeartbeat?.();
    this.cancelHeartbeat = this.devContext.clock.setTimer(
      () => this.start(),
      HEARTBEAT_INTERVAL_SEC * 1000,
    );
    this.hasSentRequest = true;
    this.pendingRequests = this.pendingRequests
      .then(() => this.sendHeartbeat())
      .catch((error: Error) =>
        this.devContext.context.logger.warn({ err: error }, 'camera simulator heartbeat failed'),
      );
    return this.pendingRequests;
  }

  async stop(): Promise<void> {
    this.cancelHeartbeat?.();
    await this.pendingRequests;
    this.isPublishing = false;
  }

  async flushMessages(): Promise<boolean> {
    const { hasSentRequest } = this;
    this.hasSentRequest = false;
    await this.pendingRequests;
    return hasSentRequest;
  }

  private async sendHeartbeat(): Promise<void> {
    const { url } = this.devContext;
    const { deviceId, serial, secret } = this.identity;
    const heartbeat = await postJson(
      `${url}${CAMERA_PATH}/heartbeat`,
      { signal: SIGNAL_LEVEL },
      { Authorization: `Basic ${btoa(`${serial}:${secret}`)}` },
    );
    // A deleted camera waits for a new setup code.
    if (heartbeat.status === 401) this.cancelHeartbeat?.();
    const authorization = await postJson(`${url}${MEDIA_AUTH_PATH}`, {
      action: 'publish',
      path: deviceId,
      user: serial,
      password: secret,
    });
    this.isPublishing = authorization.ok;
  }
}

export function listCameraSimulators({ simulators }: DevContext): CameraSimulator[] {
  return [...simulators.values()].filter((simulator) => simulator instanceof CameraSimulator);
}
