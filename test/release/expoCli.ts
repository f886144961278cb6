import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));

const BUILD_ENVIRONMENT = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  VAKTA_API_URL: 'https://vakta.example.com',
  VAKTA_APP_ID: 'com.example.vakta',
  BUGSNAG_API_KEY: '0'.repeat(32),
};

/** Runs a locally installed command in the mobile workspace and returns its standard output. */
export async function runBuildTool(commandArguments, environment = {}) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...commandArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { ...BUILD_ENVIRONMENT, ...environment },
  });
  return stdout;
}
