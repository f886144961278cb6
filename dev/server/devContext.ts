import type { ServerContext } from '@vakta/backend/context';
import type { createDevClock } from './devClock';
import type { createFakeGateways } from './fakeGateways';
import type { Simulator } from './simulator';

export interface DevContext {
  /** The backend's loopback URL. */
  url: string;
  context: ServerContext;
  clock: ReturnType<typeof createDevClock>;
  fakeGateways: ReturnType<typeof createFakeGateways>;
  /** Running simulators by serial. */
  simulators: Map<string, Simulator>;
  /** Resolves when no simulator message is in flight and no job is due. */
  waitUntilIdle: () => Promise<void>;
  advanceClock: (durationSec: number) => Promise<void>;
}
