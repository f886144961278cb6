import { STATUS_POLL_TIMEOUT_SEC } from '@vakta/core';
import type { ServerContext } from '../../context';
import { findSystemVersion } from '../../models/systems/systemViews';

/** Resolves once the system's version differs from `afterVersion`, or at the poll timeout. */
export async function waitForNewVersion(
  { pool, subscriptions }: ServerContext,
  systemId: string,
  afterVersion: number,
): Promise<void> {
  let endWait!: () => void;
  const waitEnd = new Promise<void>((resolve) => (endWait = () => resolve()));
  // Subscribing before the read leaves no gap in which a change goes unnoticed.
  const unsubscribe = subscriptions.subscribe(`system:${systemId}`, endWait);
  const timer = setTimeout(endWait, STATUS_POLL_TIMEOUT_SEC * 1000);
  try {
    if ((await findSystemVersion(pool, systemId)) === afterVersion) await waitEnd;
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
