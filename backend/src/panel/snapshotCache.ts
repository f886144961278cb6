import { findSystemSnapshot, type SystemSnapshot } from '../models/systems/alarmStates';
import { BACKGROUND_PRIORITY, type PanelContext } from './panelContext';

/** Holds the state of a panel's system between changes, so that a heartbeat needs no query. */
export class SnapshotCache {
  private snapshot: SystemSnapshot | null | undefined;
  private invalidationCount = 0;
  private subscribedSystemId: string | undefined;
  private unsubscribe: (() => void) | undefined;
  private isClosed = false;

  constructor(
    private readonly context: PanelContext,
    private readonly serial: string,
  ) {}

  /** Resolves with null for an unclaimed panel. */
  async getSnapshot(): Promise<SystemSnapshot | null> {
    if (this.snapshot !== undefined) return this.snapshot;
    return this.context.backgroundQueue.add(() => this.loadSnapshot(), {
      priority: BACKGROUND_PRIORITY.status,
    });
  }

  async loadSnapshot(): Promise<SystemSnapshot | null> {
    const { pool, clock } = this.context;
    const { invalidationCount } = this;
    const snapshot = await findSystemSnapshot(pool, this.serial, new Date(clock.now()));
    this.subscribeToSystem(snapshot?.systemId);
    // A change that was announced during the query may be missing from its result.
    if (invalidationCount === this.invalidationCount) this.snapshot = snapshot;
    return snapshot;
  }

  invalidateSnapshot(): void {
    this.snapshot = undefined;
    this.invalidationCount += 1;
  }

  subscribeToSystem(systemId: string | undefined): void {
    if (this.isClosed) return this.invalidateSnapshot();
    if (systemId === this.subscribedSystemId) return;
    this.unsubscribe?.();
    this.subscribedSystemId = systemId;
    this.unsubscribe = systemId
      ? this.context.subscriptions.subscribe(`system:${systemId}`, () => this.invalidateSnapshot())
      : undefined;
    this.invalidateSnapshot();
  }

  close(): void {
    this.subscribeToSystem(undefined);
    this.isClosed = true;
  }
}
