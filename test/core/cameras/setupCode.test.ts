import { encodeSetupCode, parseInput, wifiNetworkSchema } from '@vakta/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeSetupCode } from '../../../dev/server/cameras/decodeSetupCode';

const binding = { bindToken: 'token', backendUrl: 'https://vakta.example.com' };

test('escapes the reserved characters of a Wi-Fi QR payload', () => {
  expect(encodeSetupCode({ ...binding, ssid: ' Café;2 ', password: 'a\\b,c:"d"' })).toBe(
    String.raw`WIFI:T:WPA;S: Café\;2 ;P:a\\b\,c\:\"d\";B:token;U:https\://vakta.example.com;;`,
  );
});

test('marks a network without a password as open', () => {
  expect(encodeSetupCode({ ...binding, ssid: 'Guest', password: '' })).toContain('T:nopass;');
});

test('preserves every name and password through encoding and decoding', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'\\;,:"BUP $&') }),
  );
  fc.assert(
    fc.property(text, text, (ssid, password) => {
      const setup = { ...binding, ssid, password };
      expect(decodeSetupCode(encodeSetupCode(setup))).toEqual(setup);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('keeps the case and spaces of Wi-Fi credentials', () => {
  const network = { ssid: ' Hem  Nät ', password: ' Pass  word ' };
  expect(parseInput(wifiNetworkSchema, network)).toEqual(network);
});

test.each([
  [{ ssid: '' }, 'ssid is required'],
  [{ ssid: 'å'.repeat(17) }, 'ssid must have at most 32 bytes'],
  [{ ssid: 'Home', password: 'short' }, 'password must be empty or have at least 8 characters'],
  [{ ssid: 'Home', password: 'a'.repeat(65) }, 'password must have at most 64 characters'],
])('rejects the network %j', (network, expectedMessage) => {
  expect(() => parseInput(wifiNetworkSchema, network)).toThrow(expectedMessage);
});
