import { createFormatters } from '../../../mobile/src/i18n/createFormatters';
import { createI18n } from '../../../mobile/src/i18n/createI18n';

const TIME_ZONE = 'Europe/Stockholm';
const getFormatters = (language) => createFormatters(language, createI18n(language).t);

test.each([
  ['en', ['21.5 °C', '87%', '7 Jan 2027 00:30', '5 minutes ago', 'just now']],
  ['sv', ['21,5 °C', '87 %', '7 jan 2027 00:30', 'för 5 minuter sedan', 'nyss']],
  ['de', ['21,5 °C', '87 %', '7. Jan. 2027 00:30', 'vor 5 Minuten', 'gerade eben']],
])('formats numbers, site time and ages in %s', (language, expectedTexts) => {
  const formatters = getFormatters(language);
  const texts = [
    formatters.formatTemperature(21.5),
    formatters.formatPercent(87),
    formatters.formatDateTime('2027-01-06T23:30:00Z', TIME_ZONE),
    formatters.formatAge(0, 300_000),
    formatters.formatAge(5000, 0),
  ];
  expect(texts.map((text) => text.replace(/\s/g, ' '))).toEqual(expectedTexts);
});

test('shows no minus sign for a temperature that rounds to zero', () => {
  expect(getFormatters('en').formatTemperature(-0.04)).toBe('0.0\u00a0°C');
});

test.each([
  ['2027-03-28T22:00:00Z', 'Today'],
  ['2027-03-28T21:59:00Z', 'Yesterday'],
  ['2027-03-27T23:00:00Z', 'Yesterday'],
  ['2027-03-27T22:59:00Z', 'Saturday 27 March 2027'],
])('names the site day of %s just after a 23-hour day', (time, expectedText) => {
  const nowMs = Date.parse('2027-03-28T22:10:00Z');
  expect(getFormatters('en').formatDay(time, TIME_ZONE, nowMs)).toBe(expectedText);
});

test.each([
  [
    { code: 'rate_limited', details: { retryAfterSec: 130 } },
    'Too many attempts. Try again in 3 minutes.',
  ],
  [{ code: 'code_of_a_later_release' }, 'Something went wrong. Try again.'],
  [undefined, 'Something went wrong. Try again.'],
])('describes the error %j', (error, expectedText) => {
  expect(getFormatters('en').formatError(error)).toBe(expectedText);
});

test.each(['$t(common.today)', '{{max}}', '<b>$&</b>'])('interpolates %s as plain text', (text) => {
  expect(createI18n('en').t('common.countOfMax', { current: text, max: 5 })).toBe(`${text} of 5`);
});
