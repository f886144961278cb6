import { randomUUID } from 'node:crypto';
import { parseCommandRequest } from '@vakta/core';
import { describe, expect, it } from 'vitest';
import { catchError } from '../../support/catchError';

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
