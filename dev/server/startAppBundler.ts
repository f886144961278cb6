import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

interface AppBundlerOptions {
  backendUrl: string;
  port: number;
  lanAddress?: string;
}

/** Starts Expo's dev server for the app's dev entry point. */
export function startAppBundler({ backendUrl, port, lanAddress }: AppBundlerOptions): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const hostFlag = lanAddress ? '--lan' : '--localhost';
  return spawn(process.execPath, [cliPath, 'start', '--web', hostFlag, '--port', String(port)], {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: backendUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  });
}
