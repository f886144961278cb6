import { test as baseTest, expect } from 'vitest';
import { startDeployment } from './deployment';
import { createSite } from './site';

/** Gives each test its own deployment, and fails the test if a backend exited by itself. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
  async deployment({}, runTest) {
    const deployment = await startDeployment();
    await runTest(deployment);
    const crashedBackends = deployment.backends.filter(({ child }) => child.exitCode !== null);
    await deployment.stop();
    expect(crashedBackends.map(({ outputLines }) => outputLines)).toEqual([]);
  },
  site: async ({ deployment }, runTest) => runTest(await createSite(deployment)),
});
