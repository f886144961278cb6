import {
  getDefaultDeviceName,
  LANGUAGES,
  renderCodeMessage,
  renderContactMessage,
  renderInvitationMessage,
  renderPush,
} from '@vakta/core';
import { expect, test } from 'vitest';
import { de } from '../../../core/src/i18n/locales/de';
import { en } from '../../../core/src/i18n/locales/en';
import { sv } from '../../../core/src/i18n/locales/sv';

const SITE = { name: 'Villa', timeZone: 'Europe/Stockholm' };

function createAlarm(triggeredAt, deviceName = 'Door') {
  return {
    type: 'alarm',
    kind: 'intrusion',
    senderName: null,
    trigger: { deviceName, room: null, triggeredAt },
  };
}

function mapPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/{{.*?}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, mapPlaceholders(child)]),
  );
}

test.each([
  ['sv', sv],
  ['de', de],
])('the %s catalog has exactly the English keys and placeholders', (_language, catalog) => {
  expect(mapPlaceholders(catalog)).toEqual(mapPlaceholders(en));
});

test.each([
  ['2027-03-28T00:59:00Z', 'Europe/Stockholm', '01:59'],
  ['2027-03-28T01:00:00Z', 'Europe/Stockholm', '03:00'],
  ['2027-07-01T20:00:00Z', 'Asia/Kolkata', '01:30'],
])('states %s in %s as %s', (triggeredAt, timeZone, expectedTime) => {
  const { body } = renderPush(createAlarm(triggeredAt), { ...SITE, timeZone }, 'en');
  expect(body).toBe(`Door triggered at ${expectedTime}.`);
});

test.each([
  '{{time}}',
  '{{- body}}',
  '$t(names.panel)',
  '$t(names.panel',
  '<b>A&B/C</b>',
  "$& $' $1",
])('keeps the name %s as literal text', (name) => {
  const text = renderContactMessage(
    createAlarm('2027-01-07T01:14:00Z', name),
    { ...SITE, name },
    'en',
  );
  expect(text).toBe(`Vakta. Burglar alarm: ${name}. ${name} triggered at 02:14.`);
});

test.each(LANGUAGES)(
  'SMS texts in %s carry their values and need no Unicode encoding',
  (language) => {
    const invitation = {
      inviterName: 'Anna',
      systemName: 'Villa',
      role: 'arm',
      address: '+46701740605',
    };
    const texts = [
      renderCodeMessage('sign_in', { code: '012345', validityMinutes: 10 }, language).text,
      renderInvitationMessage(invitation, language).text,
      renderContactMessage(createAlarm('2027-01-07T01:14:00Z'), SITE, language),
      renderContactMessage({ type: 'outage', lastSeen: '2027-01-07T01:14:00Z' }, SITE, language),
    ];
    expect(texts).toEqual(
      [/012345.*10/, /Anna.*Villa.*\+46701740605/, /Villa.*Door.*02:14/, /Villa.*02:14/].map(
        (pattern) => expect.stringMatching(pattern),
      ),
    );
    expect(texts.join('')).toMatch(/^[\wåäöüßÅÄÖÜ .,:()+-]+$/);
  },
);

test.each([
  ['Maja', 'Maja ended the call for help at 02:14.'],
  ['Erik', 'Erik ended the call for help from Maja at 02:14.'],
])('names each person once when %s ends an emergency', (actorName, expectedBody) => {
  const content = {
    type: 'resolved',
    kind: 'emergency',
    senderName: 'Maja',
    actorName,
    resolvedAt: '2027-01-07T01:14:00Z',
  };
  expect(renderPush(content, SITE, 'en').body).toBe(expectedBody);
});

test('numbers a default device name that is in use, regardless of case', () => {
  expect(getDefaultDeviceName('door', ['Hall'], 'sv')).toBe('Dörrsensor');
  expect(getDefaultDeviceName('door', ['door sensor', 'Door sensor 2'], 'en')).toBe(
    'Door sensor 3',
  );
});
