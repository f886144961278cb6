import { fileURLToPath } from 'node:url';
import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { stopSimulators } from '../../../dev/server/simulator';
import { createStoredSession } from '../../support/storedSession';
import { startTestServer } from '../../support/testServer';

export const WEB_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

/** Records console errors, uncaught exceptions and requests that leave loopback in `problems`. */
async function recordProblems(context: BrowserContext, problems: string[]) {
  context.on('console', (message) => {
    // Chromium logs every refused or failed request, which the app handles.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      problems.push(`console error: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  await context.route(
    (url) => url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname),
    (route) => {
      problems.push(`request left loopback: ${route.request().url()}`);
      return route.abort();
    },
  );
}

async function createStorageState(server, member, systemId) {
  const { body: user } = await server.createClient(member.token).get('/me');
  const localStorage = createStoredSession({ token: member.token, user }, systemId).map(
    ([name, value]) => ({ name, value }),
  );
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

export const test = baseTest.extend({
  /** The worker's own backend, database and clock. It also serves the web export. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startTestServer({ webDirectory: WEB_DIRECTORY });
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app on a new phone, signed in as `member` or as `scenario`'s member with `role`. */
  async openApp({ browser, server }, provideFixture) {
    const contexts = [];
    const problems = [];

    await provideFixture(async (options = {}) => {
      const { scenario, role = 'owner', member = scenario?.members[role], language } = options;
      const { width = 390, height = width > 320 ? 844 : 640, colorScheme = 'light' } = options;
      if (member && language) await server.createClient(member.token).patch('/me', { language });
      const context = await browser.newContext({
        viewport: { width, height },
        colorScheme,
        locale: `${language ?? 'en'}-SE`,
        timezoneId: 'Europe/Stockholm',
        storageState: member && (await createStorageState(server, member, scenario?.systemId)),
        ...options.contextOptions,
      });
      contexts.push(context);
      await recordProblems(context, problems);
      const page = await context.newPage();
      await page.goto(server.url);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await stopSimulators(server.simulators);
    expect(problems).toEqual([]);
  },
});
