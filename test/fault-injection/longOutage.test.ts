import { setTimeout as sleep } from 'node:timers/promises';
import { OFFLINE_TIMEOUT_SEC } from '@vakta/core';
import { expect } from 'vitest';
import { waitUntil } from '../support/waitUntil';
import { expectAlarmDelivered } from './support/expectations';
import { test } from './support/fixtures';
import { createSite } from './support/site';

/** Resolves once no job is due, the overdue availability sweep and its checks included. */
function waitForDueJobs({ pool }) {
  return waitUntil(
    async () => (await pool.query('SELECT FROM jobs WHERE run_at <= now()')).rowCount === 0,
  );
}

const OUTAGES = [
  {
    component: 'backend',
    startOutage: (deployment) => deployment.killBackend(),
    endOutage: (deployment) => deployment.startBackend(),
  },
  {
    component: 'database',
    startOutage: (deployment) => deployment.databaseProxy.blockConnections(),
    endOutage: (deployment) => deployment.restoreDatabase(),
  },
];

test.concurrent.for(OUTAGES)(
  'reports only the true alarm after a $component outage longer than the offline timeout',
  async ({ startOutage, endOutage }, { deployment }) => {
    const disarmedSite = await createSite(deployment);
    const intrudedSite = await createSite(deployment);
    const delayedSite = await createSite(deployment);
    const sites = [disarmedSite, intrudedSite, delayedSite];
    for (const site of sites) await site.runCommand('arm', { mode: 'away' });

    await startOutage(deployment);
    await delayedSite.simulator.disconnect();
    for (const site of [disarmedSite, intrudedSite]) {
      site.triggerSensor('frontDoor');
      site.triggerSensor('hallMotion');
    }
    disarmedSite.simulator.pressRemote(disarmedSite.devices.remote.zone, 'disarmed');
    disarmedSite.triggerSensor('livingRoomMotion');
    await sleep((OFFLINE_TIMEOUT_SEC + 2) * 1000);
    await endOutage(deployment);

    await waitForDueJobs(deployment);
    expect(await delayedSite.getSystem()).toMatchObject({ online: false, faults: [] });
    delayedSite.simulator.connect();
    for (const site of sites) await waitUntil(async () => (await site.getSystem()).online);
    await waitUntil(async () => (await disarmedSite.getSystem()).armState === 'disarmed');
    await expectAlarmDelivered(deployment, intrudedSite, 'intrusion');

    await waitForDueJobs(deployment);
    expect((await disarmedSite.getSystem()).entryDeadline).toBeNull();
    expect(await disarmedSite.getEvents('disarmed', 'alarm_raised')).toMatchObject([
      { code: 'disarmed', params: { source: 'remote' } },
    ]);
    expect(disarmedSite.getPushes('entry_delay')).toEqual([]);
    for (const site of sites) {
      expect(await site.getEvents('fault_started')).toEqual([]);
      expect(site.getPushes('fault')).toEqual([]);
    }
  },
);
