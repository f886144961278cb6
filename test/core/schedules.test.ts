import {
  getNextRunMs,
  ISO_WEEKDAYS,
  isRunMissed,
  parseInput,
  scheduleSchema,
  updateScheduleSchema,
} from '@vakta/core';
import { describe, expect, it } from 'vitest';

describe('getNextRunMs', () => {
  it.each([
    ['later the same day', [1], '22:00', '2027-01-11T12:00+01:00', '2027-01-11T22:00+01:00'],
    ['a week after a run', [1], '22:00', '2027-01-11T22:00+01:00', '2027-01-18T22:00+01:00'],
    ['past the weekend', [1, 5], '18:00', '2027-01-15T18:01+01:00', '2027-01-18T18:00+01:00'],
    ['on the local weekday', [7], '00:30', '2027-01-16T23:15Z', '2027-01-17T00:30+01:00'],
    [
      'at local time after the spring change',
      [7],
      '22:00',
      '2027-03-27T22:00+01:00',
      '2027-03-28T22:00+02:00',
    ],
    [
      'at the next valid minute for a skipped time',
      [7],
      '02:30',
      '2027-03-27T12:00Z',
      '2027-03-28T03:00+02:00',
    ],
    [
      'once for a skipped time',
      ISO_WEEKDAYS,
      '02:30',
      '2027-03-28T03:00+02:00',
      '2027-03-29T02:30+02:00',
    ],
    [
      'at the first instant of a repeated time',
      [7],
      '02:30',
      '2027-10-30T12:00Z',
      '2027-10-31T02:30+02:00',
    ],
    [
      'once for a repeated time',
      ISO_WEEKDAYS,
      '02:30',
      '2027-10-31T02:30+02:00',
      '2027-11-01T02:30+01:00',
    ],
    [
      'never in the repeated hour',
      ISO_WEEKDAYS,
      '02:30',
      '2027-10-31T02:10+01:00',
      '2027-11-01T02:30+01:00',
    ],
  ])('runs %s in Europe/Stockholm', (_title, weekdays, time, after, expected) => {
    const runMs = getNextRunMs({ weekdays, time }, 'Europe/Stockholm', Date.parse(after));
    expect(new Date(runMs)).toEqual(new Date(expected));
  });

  it('finds the end of a 30-minute gap', () => {
    const runMs = getNextRunMs(
      { weekdays: [7], time: '02:15' },
      'Australia/Lord_Howe',
      Date.parse('2027-10-01'),
    );
    expect(new Date(runMs)).toEqual(new Date('2027-10-03T02:30+11:00'));
  });
});

it('counts a run as missed after more than 10 minutes', () => {
  expect([600_000, 600_001].map((nowMs) => isRunMissed(0, nowMs))).toEqual([false, true]);
});

describe('schedule input', () => {
  const SCHEDULE = { weekdays: [1], time: '22:00', mode: 'home' };

  it.each([
    [' 7:05 ', '07:05'],
    ['22.30', '22:30'],
    ['22 30', '22:30'],
    ['2230', '22:30'],
    ['730', '07:30'],
    ['22', '22:00'],
    ['10:30 PM', '22:30'],
    ['12am', '00:00'],
  ])('reads the time "%s" as %s', (time, expected) => {
    expect(parseInput(scheduleSchema, { ...SCHEDULE, time }).time).toBe(expected);
  });

  it.each([
    ['time', '24:00'],
    ['time', '22:60'],
    ['time', '7:5'],
    ['time', '13 pm'],
    ['time', ' '],
    ['weekdays', []],
    ['weekdays', [0]],
    ['weekdays', null],
    ['mode', 'disarmed'],
  ])('rejects %s %j', (field, value) => {
    expect(() => parseInput(scheduleSchema, { ...SCHEDULE, [field]: value })).toThrow(field);
    expect(() => parseInput(updateScheduleSchema, { [field]: value })).toThrow(field);
  });
});
