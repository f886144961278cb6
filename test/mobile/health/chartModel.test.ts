import { toSiteTime } from '@vakta/core';
import {
  listSegments,
  listTimeTicks,
  listValueTicks,
} from '../../../mobile/src/screens/health/chart/chartModel';

const TIME_ZONE = 'Europe/Stockholm';

test.each([
  [
    '24h',
    '2027-03-27T19:00Z',
    '2027-03-28T19:00Z',
    ['28 00:00', '28 06:00', '28 12:00', '28 18:00'],
  ],
  [
    '24h',
    '2027-10-30T19:00Z',
    '2027-10-31T19:00Z',
    ['31 00:00', '31 06:00', '31 12:00', '31 18:00'],
  ],
  [
    '30d',
    '2027-03-10T12:00Z',
    '2027-04-09T12:00Z',
    ['15 00:00', '22 00:00', '29 00:00', '05 00:00'],
  ],
])(
  'keeps %s ticks from %s on the site clock across a daylight saving change',
  (range, from, to, expectedTicks) => {
    const ticks = listTimeTicks({ from, to }, range, TIME_ZONE);
    expect(ticks.map((timeMs) => toSiteTime(timeMs, TIME_ZONE).format('DD HH:mm'))).toEqual(
      expectedTicks,
    );
  },
);

test('breaks the line at a missing bucket and ends it at the current time', () => {
  const getTime = (minute) => new Date(minute * 60_000).toISOString();
  const buckets = [0, 5, 20].map((minute) => ({ startedAt: getTime(minute), min: 1, max: 1 }));
  const segments = listSegments({ buckets, bucketSec: 300, to: getTime(22) });
  expect(segments.map((points) => points.map(({ timeMs }) => timeMs / 60_000))).toEqual([
    [0, 5, 10],
    [20, 22],
  ]);
});

test.each([
  [21.5, 21.5],
  [-18.2, -3],
  [0, 0],
  [4.9, 61],
])('spans temperatures %d to %d and the frost threshold', (min, max) => {
  const ticks = listValueTicks({ buckets: [{ min, max }] }, 'temperature');
  expect(ticks[0]).toBeLessThanOrEqual(Math.min(min, 4));
  expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(max, 6));
});
