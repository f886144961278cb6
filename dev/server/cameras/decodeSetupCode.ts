import type { CameraSetup } from '@vakta/core';

const FIELD_PATTERN = /([A-Z]+):((?:\\.|[^\\;])*);/gs;

/** Reads a setup code as a camera's firmware does. */
export function decodeSetupCode(setupCode: string): Partial<CameraSetup> {
  const fields = new Map(
    [...setupCode.replace(/^\s*WIFI:/, '').matchAll(FIELD_PATTERN)].map(([, name, value]) => [
      name,
      value?.replace(/\\(.)/gs, '$1'),
    ]),
  );
  return {
    ssid: fields.get('S'),
    password: fields.get('P'),
    bindToken: fields.get('B'),
    backendUrl: fields.get('U'),
  };
}
