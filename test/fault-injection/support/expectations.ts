import { ROLES } from '@vakta/core';
import { expect } from 'vitest';
import { waitUntil } from '../../support/waitUntil';

/** Exceeds the longest gateway timeout, which is a call's 90 s. */
export const DELIVERY_TIMEOUT_MS = 120_000;

const countDistinctIds = (messages) => new Set(messages.map(({ id }) => id)).size;

export async function countIncidents({ pool }) {
  return (await pool.query('SELECT FROM incidents')).rowCount;
}

/**
 * Expects one active incident of `kind` that reaches every member and contact. Delivery is at
 * least once, so a message may repeat, but only with the same id.
 */
export async function expectAlarmDelivered(deployment, site, kind) {
  const { sms, voice } = deployment.gateways;
  await waitUntil(async () => {
    const reached = (await site.getDeliveries())
      .filter(({ status }) => status === 'sent' || status === 'answered')
      .map(({ channel, recipientId }) => `${channel}:${recipientId}`);
    return new Set(reached).size === ROLES.length + 2 * site.contacts.length;
  }, DELIVERY_TIMEOUT_MS);

  const { system, activeIncidents } = await site.getStatus();
  expect(system.armState).toBe('alarm');
  expect(activeIncidents).toMatchObject([{ kind }]);
  expect(await countIncidents(deployment)).toBe(1);
  for (const role of ROLES) {
    expect(countDistinctIds(site.getPushes(kind === 'emergency' ? kind : 'alarm', role))).toBe(1);
  }
  for (const { phone } of site.contacts) {
    expect(countDistinctIds(sms.getAttempts(phone, 'accept'))).toBe(1);
    expect(sms.getAttempts(phone, 'accept')[0].text).toContain(site.name);
    expect(voice.getAttempts(phone, 'accept')).toHaveLength(1);
  }
}
