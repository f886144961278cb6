import { defineConfig } from 'vitest/config';

function defineProject(name: string, testTimeout: number) {
  return {
    test: { name, include: [`test/${name}/**/*.test.ts`], testTimeout, hookTimeout: 60_000 },
  };
}

export default defineConfig({
  test: {
    // Each worker holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      defineProject('core', 60_000),
      defineProject('backend', 60_000),
      defineProject('gateways', 120_000),
      defineProject('release', 600_000),
      defineProject('fault-injection', 240_000),
    ],
  },
});
