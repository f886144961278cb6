import { screen } from '@testing-library/react-native';
import { startBugsnag } from '../../../mobile/src/platform/crashReports/bugsnagReporter';
import { redactText } from '../../../mobile/src/platform/crashReports/redactText';
import { advanceTime, pressButton, renderApp, server } from '../support';

const mockWriteFile = jest.fn();
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: jest.fn(() => ({ exists: true, list: () => [] })),
  File: jest.fn(() => ({ write: mockWriteFile })),
}));

test.each([
  ['request failed: Bearer abc.def', 'request failed: [REDACTED]'],
  ['bad body {"password":"correct horse"}', 'bad body {"[REDACTED]'],
  ['cannot play /index.m3u8?token=abc', 'cannot play /index.m3u8?[REDACTED]'],
  ['unknown Zk3vQ0x9T1mR7aLw2YpC8eHn5uJd4sBg6oXi-Kf_VtM', 'unknown [REDACTED]'],
  ['cannot open tel:+46701740605', 'cannot open tel:[REDACTED]'],
  ['invalid 070-174 06 05 for anna@example.com', 'invalid [REDACTED] for [REDACTED]'],
  ['cannot open geo:59.3293,-18.0686', 'cannot open geo:[REDACTED],[REDACTED]'],
  ['too long: WIFI:T:WPA;S:Home;P:hunter two;;', 'too long: [REDACTED]'],
  [
    "Cannot read property 'unacknowledgedIncidents'",
    "Cannot read property 'unacknowledgedIncidents'",
  ],
])('redacts %s', (text, expectedText) => {
  expect(redactText(text)).toBe(expectedText);
});

test('reports a render error and offers a restart', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderApp({ member: server.createUser() });
  const error = new Error('locale is unavailable');
  const localeSpy = jest.spyOn(services.device, 'getLocale').mockImplementation(() => {
    throw error;
  });
  await pressButton('Add your first system');
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);

  localeSpy.mockRestore();
  consoleSpy.mockRestore();
  await pressButton('Restart Vakta');
  expect(screen.getByText('No systems yet')).toBeOnTheScreen();
});

describe('with the Bugsnag SDK', () => {
  const settings = { apiKey: 'a'.repeat(32), notifyUrl: 'https://127.0.0.1/notify' };
  const previousHandler = jest.fn();
  const fetchMock = jest.fn();
  let reporter;

  beforeAll(() => {
    globalThis.fetch = fetchMock;
    let globalHandler = previousHandler;
    Object.assign(ErrorUtils, {
      getGlobalHandler: () => globalHandler,
      setGlobalHandler: (handler) => (globalHandler = handler),
    });
    reporter = startBugsnag(settings);
  });
  beforeEach(() => {
    fetchMock.mockReset().mockResolvedValue(new Response());
    previousHandler.mockClear();
  });

  test('sends an uncaught exception with its stack, and without personal data', async () => {
    ErrorUtils.getGlobalHandler()(new TypeError('cannot dial +46701740605'), true);
    await advanceTime(1);

    expect(fetchMock.mock.calls.map(([url]) => url)).toEqual([settings.notifyUrl]);
    const { body, headers } = fetchMock.mock.calls[0][1];
    expect(headers['Bugsnag-Api-Key']).toBe(settings.apiKey);
    expect(body).not.toContain('46701740605');
    const [event] = JSON.parse(body).events;
    expect(event).toMatchObject({
      unhandled: true,
      device: { osName: 'ios' },
      exceptions: [{ errorClass: 'TypeError', message: 'cannot dial [REDACTED]' }],
    });
    expect(event.exceptions[0].stacktrace[0].file).toContain('crashReports.test');
    expect(previousHandler).toHaveBeenCalledTimes(1);
  });

  test('drops a report when Bugsnag is unreachable', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));
    reporter.reportError(new Error('failure'));
    await advanceTime(600);
    expect(fetchMock).toHaveBeenCalledTimes(1);
    expect(mockWriteFile).not.toHaveBeenCalled();
  });
});
