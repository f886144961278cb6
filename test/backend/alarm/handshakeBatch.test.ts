import { createHandshakeBatch } from '@vakta/backend/panel/handshakeBatch';
import { provisionPanel } from '@vakta/backend/services/panels/provisionPanel';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

test('checks each batched handshake against its own secret, and gives each its own epoch', async () => {
  const first = await provisionPanel(server.context);
  const second = await provisionPanel(server.context);
  const query = vi.fn((...parameters) => server.context.pool.query(...parameters));
  const { startEpoch } = createHandshakeBatch({ query });

  const results = await Promise.all([
    startEpoch(first.serial, first.secret),
    startEpoch(second.serial, first.secret),
    startEpoch(first.serial, 'wrong'),
    startEpoch(second.serial, second.secret),
    startEpoch(first.serial, first.secret),
  ]);

  expect(results.map((result) => result?.epoch)).toEqual([1, undefined, undefined, 1, 2]);
  expect(query).toHaveBeenCalledTimes(3);
});
