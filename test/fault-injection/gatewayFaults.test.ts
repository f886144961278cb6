import { expect } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { waitUntil } from '../support/waitUntil';
import { DELIVERY_TIMEOUT_MS, expectAlarmDelivered } from './support/expectations';
import { test } from './support/fixtures';

/** Waits for an attempt with `status`, and returns the recipient's statuses on `channel`. */
function waitForStatus(site, channel, recipientId, status) {
  return waitUntil(async () => {
    const statuses = (await site.getDeliveries())
      .filter((delivery) => delivery.channel === channel && delivery.recipientId === recipientId)
      .map((delivery) => delivery.status);
    return statuses.includes(status) && statuses;
  }, DELIVERY_TIMEOUT_MS);
}

// A hanging call takes 90 s to time out, so it starts first.
test.concurrent.for([
  { channel: 'voice', behavior: 'hang' },
  { channel: 'voice', behavior: 'fail' },
  { channel: 'sms', behavior: 'hang' },
  { channel: 'sms', behavior: 'fail' },
])(
  'continues past a $channel attempt that ends in $behavior, and retries it',
  async ({ channel, behavior }, { deployment, site }) => {
    const { gateways } = deployment;
    const [firstContact, secondContact] = site.contacts;
    gateways[channel].setBehavior(firstContact.phone, behavior);
    site.triggerSensor('smokeDetector');
    await waitForStatus(site, 'push', site.members.owner.userId, 'sent');
    await waitUntil(() => gateways[channel].getAttempts(firstContact.phone, behavior).length);
    // Failing the retries at once keeps a hanging gateway to one timeout.
    gateways[channel].setBehavior(firstContact.phone, 'fail');

    await waitUntil(
      () => gateways.voice.getAttempts(secondContact.phone, 'accept').length,
      DELIVERY_TIMEOUT_MS,
    );
    const statuses = await waitForStatus(site, channel, firstContact.id, 'failed');
    expect(statuses).not.toContain(channel === 'sms' ? 'sent' : 'answered');

    gateways[channel].setBehavior(firstContact.phone, 'accept');
    await expectAlarmDelivered(deployment, site, 'smoke');
  },
);

test.concurrent.for([
  { behavior: 'fail', settings: { enabledPlatforms: [] } },
  { behavior: 'hang', settings: { hangingPlatforms: ['android'] } },
])(
  'reaches the contacts while pushes $behavior, and retries the pushes',
  async ({ settings }, { deployment, site }) => {
    const { push } = deployment.gateways;
    const { enabledPlatforms, hangingPlatforms } = push;
    Object.assign(push, settings);
    site.triggerSensor('smokeDetector');
    await waitForStatus(site, 'voice', site.contacts[1].id, 'answered');
    expect(await waitForStatus(site, 'push', site.members.owner.userId, 'failed')).not.toContain(
      'sent',
    );

    Object.assign(push, { enabledPlatforms, hangingPlatforms });
    await expectAlarmDelivered(deployment, site, 'smoke');
  },
);

test.concurrent(
  'neither fails nor repeats an Android push while iOS pushes hang',
  async ({ deployment, site }) => {
    const { owner, admin } = site.members;
    await deployment.pool.query(`UPDATE sessions SET push_platform = 'ios' WHERE user_id = $1`, [
      owner.userId,
    ]);
    deployment.gateways.push.hangingPlatforms = ['ios'];
    site.triggerSensor('smokeDetector');
    await waitForStatus(site, 'push', owner.userId, 'failed');

    deployment.gateways.push.hangingPlatforms = [];
    await expectAlarmDelivered(deployment, site, 'smoke');
    expect(await waitForStatus(site, 'push', admin.userId, 'sent')).toEqual(['sent']);
    expect(site.getPushes('alarm', 'admin')).toHaveLength(1);
  },
);

test.concurrent.for(['fail', 'hang'])(
  'delivers an alarm while emails %s, and tells the user that no code was sent',
  async (behavior, { deployment, site }) => {
    const { email } = site.members.owner;
    const { gateways, fetchPath } = deployment;
    const requestCode = () =>
      createApiClient('/api/v1', undefined, fetchPath).post('/auth/password-reset/request', {
        email,
      });
    gateways.email.setBehavior(email, behavior);
    const response = requestCode();
    await waitUntil(() => gateways.email.getAttempts(email, behavior).length);
    site.triggerSensor('smokeDetector');
    await expectAlarmDelivered(deployment, site, 'smoke');
    expect(await response).toMatchObject({
      status: 503,
      body: { error: { code: 'code_not_sent' } },
    });

    gateways.email.setBehavior(email, 'accept');
    expect((await requestCode()).status).toBe(202);
  },
);
