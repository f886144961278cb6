import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) =>
        ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
      )
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  testDir: 'test/e2e',
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
});
