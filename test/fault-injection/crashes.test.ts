import { describe, expect } from 'vitest';
import { waitUntil } from '../support/waitUntil';
import { countIncidents, expectAlarmDelivered } from './support/expectations';
import { test } from './support/fixtures';

describe('SIGKILL during the entry delay', () => {
  test('raises the alarm although the panel is destroyed', async ({ deployment, site }) => {
    await site.startEntryDelay();
    await deployment.killBackend();
    await site.simulator.stop();
    expect(await countIncidents(deployment)).toBe(0);

    await deployment.startBackend();
    await expectAlarmDelivered(deployment, site, 'intrusion');
  });

  test("joins the overdue deadline and the panel's own alarm", async ({ deployment, site }) => {
    await site.startEntryDelay();
    await deployment.killBackend();
    await waitUntil(() => site.simulator.getState().isSirenOn);

    await deployment.startBackend();
    const deadlineSql = `SELECT FROM jobs WHERE type = 'alarm_deadline'`;
    await waitUntil(async () => (await deployment.pool.query(deadlineSql)).rowCount === 0);
    await expectAlarmDelivered(deployment, site, 'intrusion');
  });
});

describe('SIGKILL around the commit of an alarm', () => {
  test.for([
    { phase: 'before the commit', table: 'incidents', lockMode: 'SHARE', incidentCount: 0 },
    // The push job reads its recipients from this table.
    {
      phase: 'between commit and send',
      table: 'sessions',
      lockMode: 'ACCESS EXCLUSIVE',
      incidentCount: 1,
    },
  ])(
    'delivers it after a kill $phase',
    async ({ table, lockMode, incidentCount }, { deployment, site }) => {
      const lock = await deployment.lockTable(table, lockMode);
      const { phone } = site.contacts[0];
      deployment.gateways.sms.setBehavior(phone, 'hang');
      site.triggerSensor('smokeDetector');
      await lock.waitForBackend();
      await deployment.killBackend();
      await lock.release();
      expect(await countIncidents(deployment)).toBe(incidentCount);
      expect(site.getPushes('alarm')).toEqual([]);

      deployment.gateways.sms.setBehavior(phone, 'accept');
      await deployment.startBackend();
      await expectAlarmDelivered(deployment, site, 'smoke');
    },
  );

  test('ignores the repeat of an unacknowledged event whose alarm has ended', async ({
    deployment,
    site,
  }) => {
    const { databaseProxy } = deployment;
    const lock = await deployment.lockTable('incidents', 'SHARE');
    site.triggerSensor('panicButton');
    await lock.waitForBackend();
    databaseProxy.blockAfterStatement('COMMIT');
    await lock.release();
    await waitUntil(databaseProxy.isBlocked);
    await deployment.killBackend();
    await site.simulator.disconnect();

    databaseProxy.allowConnections();
    await deployment.startBackend();
    await expectAlarmDelivered(deployment, site, 'panic');
    const [alarm] = await site.getEvents('alarm_raised');
    await site.clients.owner.post(`/incidents/${alarm.id}/resolve`);
    site.simulator.connect();
    // The button's restore follows the repeated event.
    await waitUntil(async () => !(await site.getDevice(site.devices.panicButton.id)).open);
    expect(await countIncidents(deployment)).toBe(1);
  });
});

describe('SIGKILL during the escalation', () => {
  test.for([
    ['sms', 1],
    ['voice', 0],
    ['voice', 1],
  ])(
    'resumes at %s to contact %i and repeats no earlier step',
    async ([channel, contactIndex], { deployment, site }) => {
      const { gateways } = deployment;
      const { phone } = site.contacts[contactIndex];
      gateways[channel].setBehavior(phone, 'hang');
      site.triggerSensor('waterDetector');
      await waitUntil(() => gateways[channel].getAttempts(phone, 'hang').length);
      await deployment.killBackend();

      gateways[channel].setBehavior(phone, 'accept');
      await deployment.startBackend();
      await expectAlarmDelivered(deployment, site, 'water');
      const stepTimesMs = [gateways.sms, gateways.voice]
        .flatMap((gateway) =>
          site.contacts.flatMap((contact) => gateway.getAttempts(contact.phone, 'accept')),
        )
        .map(({ receivedAtMs }) => receivedAtMs);
      expect(stepTimesMs).toHaveLength(4);
      expect(stepTimesMs).toEqual(stepTimesMs.toSorted((left, right) => left - right));
    },
  );
});
