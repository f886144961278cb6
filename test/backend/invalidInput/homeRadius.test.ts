import { expect, test } from 'vitest';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test.each([
  [99, 400, 200],
  [100, 200, 100],
  [2000, 200, 2000],
  [2001, 400, 200],
])(
  'answers homeRadiusM %i with status %i',
  async (homeRadiusM, expectedStatus, expectedRadiusM) => {
    const { clients, getSystem } = await createRawPanelScenario(server);
    expect((await clients.admin.patch('', { homeRadiusM })).status).toBe(expectedStatus);
    expect((await getSystem()).homeRadiusM).toBe(expectedRadiusM);
  },
);
