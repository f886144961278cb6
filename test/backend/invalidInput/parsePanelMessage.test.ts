import { expect, it } from 'vitest';
import { parsePanelMessage } from '../../../backend/src/panel/parsePanelMessage';
import { catchError } from '../../support/catchError';

const SERIAL = 'VK-0123-4567-89AB-CDEF';
const FRAME = { serial: SERIAL, ts: 0, type: 'event', body: { zone: 'd-3', code: 'intrusion' } };

it.each([
  {},
  { id: 7, ts: '2027-01-11T13:00:00+01:00' },
  { id: 'e-7', ts: '2027-01-11T12:00:00.000Z' },
  { type: 'status', body: { battery: 87, signal: 4, tempC: 21.5, mains: true, arm: 'away' } },
  { type: 'status', body: { battery: null, zones: [{ zone: 'd-3' }] } },
  { type: 'ack', body: { commandId: 'c-1', ok: true } },
])('accepts a frame with %j unchanged', (fields) => {
  const frame = { ...FRAME, ...fields };
  expect(parsePanelMessage(frame, SERIAL)).toStrictEqual(frame);
});

it.each([
  [{ serial: 'VK-0000-0000-0000-0000' }, 'serial'],
  [{ ts: 'yesterday' }, 'ts'],
  [{ type: 'command' }, 'type'],
  [{ body: undefined }, 'body'],
  [{ body: { zone: 'd\u0000', code: 'smoke' } }, 'body.zone'],
  [{ body: { zone: 'd-3', code: 'unknown' } }, 'body.code'],
  [{ type: 'status', body: { battery: 101 } }, 'body.battery'],
  [{ type: 'status', body: { zones: [{ zone: 'd-3', signal: 6 }] } }, 'body.zones[0].signal'],
  [{ type: 'status', body: { zones: Array(65).fill({}) } }, 'body.zones'],
  [{ type: 'ack', body: { commandId: 'c-1' } }, 'body.ok'],
])('rejects %j and names %s', (fields, field) => {
  const error = catchError(() => parsePanelMessage({ ...FRAME, ...fields }, SERIAL));
  expect(error.details.fields.map((issue) => issue.field)).toEqual([field]);
  expect(error.message).toContain(`${field} must`);
});

it('normalizes numbers, booleans and names that arrive as text, and drops unknown fields', () => {
  const body = {
    tempC: '21,5',
    mains: 1,
    arm: ' Away ',
    zones: [{ zone: ' d-3', open: 'TRUE' }],
    rssi: 1,
  };
  expect(parsePanelMessage({ ...FRAME, type: 'status', body }, SERIAL).body).toStrictEqual({
    tempC: 21.5,
    mains: true,
    arm: 'away',
    zones: [{ zone: 'd-3', open: true }],
  });
});
