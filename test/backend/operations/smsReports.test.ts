import { buildSmsReportUrl } from '@vakta/backend/routes/operations/smsReports';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

async function sendAlarmSms() {
  const { clients, contacts } = await server.createScenario();
  const { incidentId } = (await clients.owner.post('/commands', { action: 'emergency' })).body;
  await server.waitUntilIdle();
  const [{ id }] = server.getMessages(contacts[0].phone);
  return {
    buildUrl: (type, signingSecret = server.context.config.signingSecret) =>
      new URL(buildSmsReportUrl(server.url, signingSecret, id).replace('%d', type)),
    async getDeliveryStatus() {
      const { deliveries } = (await clients.owner.get(`/incidents/${incidentId}`)).body;
      return deliveries.find((delivery) => delivery.id === id).status;
    },
  };
}

test.each([
  [1, 'delivered'],
  [2, 'failed'],
  [16, 'failed'],
])('records report type %i as %s', async (type, expectedStatus) => {
  const { buildUrl, getDeliveryStatus } = await sendAlarmSms();
  expect((await fetch(buildUrl(type))).status).toBe(200);
  expect(await getDeliveryStatus()).toBe(expectedStatus);
});

test('refuses a report signed with another secret or for another message', async () => {
  const { buildUrl, getDeliveryStatus } = await sendAlarmSms();
  const otherUrl = (await sendAlarmSms()).buildUrl(1);
  otherUrl.searchParams.set('message', buildUrl(1).searchParams.get('message'));

  expect((await fetch(buildUrl(1, 'other-secret'))).status).toBe(403);
  expect((await fetch(otherUrl)).status).toBe(403);
  expect(await getDeliveryStatus()).toBe('sent');
});
