import { randomUUID } from 'node:crypto';
import { parseCommandRequest, parsePanelMessage } from '@vakta/core';
import { describe, expect, it } from 'vitest';
import { catchError } from '../../support/catchError';

const SERIAL = 'VK-0123-4567-89AB-CDEF';
const deviceId = randomUUID();

const getInvalidFields = (parseValue) =>
  catchError(parseValue).details.fields.map(({ field }) => field);

describe('parseCommandRequest', () => {
  it.each([
    ['disarm', undefined, {}],
    ['arm', { mode: ' Away ', extra: 1 }, { mode: 'away' }],
    ['camera_bind', { name: ' Hall  camera' }, { name: 'Hall camera', room: '' }],
    ['parameter_save', { params: { entryDelaySec: '0' } }, { params: { entryDelaySec: 0 } }],
    [
      'parameter_save',
      { deviceId: deviceId.toUpperCase(), params: { entryDelaySec: null } },
      { deviceId, params: { entryDelaySec: null } },
    ],
  ])('normalizes the payload of %s (case %#)', (action, payload, expected) => {
    expect(parseCommandRequest({ action, payload })).toStrictEqual({ action, payload: expected });
  });

  it.each([
    ['siren_stop', {}, 'action'],
    ['arm', { mode: 'disarmed' }, 'payload.mode'],
    ['bypass', { mode: 'away', deviceIds: ['d-3'] }, 'payload.deviceIds[0]'],
    ['sensor_learn', { kind: 'camera' }, 'payload.kind'],
    ['parameter_save', { params: { unknown: 1 } }, 'payload.params'],
    ['parameter_save', { params: { entryDelaySec: null } }, 'payload.params.entryDelaySec'],
  ])('rejects %s %j and names %s', (action, payload, field) => {
    expect(getInvalidFields(() => parseCommandRequest({ action, payload }))).toEqual([field]);
  });

  it.each([
    ['entryDelaySec', 0, 240],
    ['exitDelaySec', 0, 255],
    ['sirenSec', 30, 900],
  ])('accepts %s from %i to %i', (name, min, max) => {
    const getErrorCode = (value) =>
      catchError(() =>
        parseCommandRequest({ action: 'parameter_save', payload: { params: { [name]: value } } }),
      )?.code;
    expect([min, max].map(getErrorCode)).toEqual([undefined, undefined]);
    expect([min - 1, min + 0.5, max + 1].map(getErrorCode)).toEqual(
      Array(3).fill('validation_failed'),
    );
  });

  it('drops a blank parameter, which would otherwise overwrite the stored value', () => {
    const { payload } = parseCommandRequest({
      action: 'parameter_save',
      payload: { params: { entryDelaySec: '', sirenSec: 60 } },
    });
    expect(payload.params).toStrictEqual({ sirenSec: 60 });
  });
});

describe('parsePanelMessage', () => {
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
    [{ type: 'ack', body: { commandId: 'c-1' } }, 'body.ok'],
  ])('rejects %j and names %s', (fields, field) => {
    expect(getInvalidFields(() => parsePanelMessage({ ...FRAME, ...fields }, SERIAL))).toEqual([
      field,
    ]);
  });
});
