import { recordReadings } from '@vakta/backend/models/panels/readings';
import { MINUTE_MS } from '@vakta/core';
import { beforeEach, expect, test } from 'vitest';
import { seedReadings } from '../../../dev/server/seedReadings';
import { setUpTestServer } from '../../support/setUpTestServer';

const LONGEST_BUCKET_MS = 120 * MINUTE_MS;
const DAY_MINUTES = 24 * 60;

const server = setUpTestServer();
let scenario;
let originMs;

beforeEach(async () => {
  originMs = Math.ceil(server.clock.now() / LONGEST_BUCKET_MS) * LONGEST_BUCKET_MS;
  server.clock.jumpToTime(originMs);
  scenario = await server.createScenario({ startSimulator: false });
});

const getTime = (minute) => new Date(originMs + minute * MINUTE_MS);
const getIsoTime = (minute) => getTime(minute).toISOString();
const jumpToMinute = (minute) => server.clock.jumpToTime(getTime(minute).getTime());

function createReading(minute, overrides = {}) {
  const values = { battery: 87, signal: 4, tempC: 21.3, mains: true };
  return {
    systemId: scenario.systemId,
    receivedAt: getTime(minute),
    body: { ...values, ...overrides },
  };
}

const storeReadings = (...readings) => recordReadings(server.context.pool, readings);

async function getHistory(metric, range = '24h') {
  return (await scenario.clients.viewer.get(`/readings?metric=${metric}&range=${range}`)).body;
}

async function getStoredRows() {
  const { rows } = await server.context.pool.query(
    'SELECT xmin::text, xmax::text FROM reading_buckets WHERE system_id = $1',
    [scenario.systemId],
  );
  return rows;
}

test('keeps the extremes of each bucket, within and across batches, in every range', async () => {
  await storeReadings(createReading(0), createReading(1, { tempC: -3.7 }));
  await storeReadings(createReading(2, { tempC: 22.1, mains: false }));
  await storeReadings(createReading(6));
  jumpToMinute(7);

  expect((await getHistory('temperature')).buckets).toEqual([
    { startedAt: getIsoTime(0), min: -3.7, max: 22.1 },
    { startedAt: getIsoTime(5), min: 21.3, max: 21.3 },
  ]);
  for (const range of ['7d', '30d']) {
    expect((await getHistory('mains', range)).buckets).toEqual([
      { startedAt: getIsoTime(0), min: 0, max: 1 },
    ]);
  }
});

test('neither writes nor locks a row for a heartbeat that repeats the readings', async () => {
  await storeReadings(createReading(0, { signal: null }));
  const expectedRows = await getStoredRows();
  await storeReadings(createReading(1, { signal: null }));
  expect(expectedRows).toHaveLength(3);
  expect(await getStoredRows()).toEqual(expectedRows);
});

test('reports a missing value as neither zero nor a gap', async () => {
  await storeReadings(createReading(0), createReading(5, { battery: null }));
  await storeReadings(createReading(10, { battery: null }));
  await storeReadings(createReading(11, { battery: 0 }));
  jumpToMinute(12);
  expect(await getHistory('battery')).toMatchObject({
    buckets: [{ min: 87 }, { startedAt: getIsoTime(10), min: 0, max: 0 }],
    gaps: [],
  });
});

test('reports past and ongoing outages as gaps, but not the time before the system existed', async () => {
  await storeReadings(createReading(1), createReading(62));
  jumpToMinute(91);
  expect((await getHistory('signal')).gaps).toEqual([
    { from: getIsoTime(5), to: getIsoTime(60) },
    { from: getIsoTime(65), to: getIsoTime(90) },
  ]);
});

test('reports an outage that began before the range as a gap from its start', async () => {
  await storeReadings(createReading(1), createReading(2 * DAY_MINUTES));
  jumpToMinute(2 * DAY_MINUTES + 1);
  expect((await getHistory('signal')).gaps).toEqual([
    { from: getIsoTime(DAY_MINUTES), to: getIsoTime(2 * DAY_MINUTES) },
  ]);
});

test('retains under 1000 rows per system, and none 30 days after its last reading', async () => {
  const current = { battery: 87, signal: 4, tempC: 21.5, mains: true };
  await seedReadings(server.context, scenario.systemId, current);
  jumpToMinute(70);
  const expectedBuckets = (await getHistory('battery', '7d')).buckets;
  await server.waitUntilIdle();
  expect((await getStoredRows()).length).toBeLessThan(1000);
  expect(expectedBuckets.length).toBeGreaterThan(300);
  expect((await getHistory('battery', '7d')).buckets).toEqual(expectedBuckets);

  jumpToMinute(31 * DAY_MINUTES);
  await server.waitUntilIdle();
  expect(await getStoredRows()).toEqual([]);
});

test.each([
  ['metric=humidity', 'metric'],
  ['range=7d', 'metric'],
  ['metric=battery&range=1y', 'range'],
  ['metric=battery&metric=signal', 'metric'],
])('rejects the query %s with 400 naming %s', async (query, field) => {
  expect(await scenario.clients.owner.get(`/readings?${query}`)).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining(field) } },
  });
});
