import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { listenOnLoopback } from './listenOnLoopback';
import { waitUntil } from './waitUntil';

const resolveProjectPath = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Every required setting but DATABASE_URL, with each gateway at `gatewayHost`. */
export function createTestEnvironment(gatewayHost: string) {
  return {
    PORT: '0',
    METRICS_PORT: '0',
    DATABASE_POOL_SIZE: '6',
    SIGNING_SECRET: 'test-signing-secret-of-32-characters',
    TRUSTED_PROXY_COUNT: '1',
    GORUSH_URL: `http://${gatewayHost}`,
    IOS_BUNDLE_ID: 'com.example.vakta',
    KANNEL_URL: `http://${gatewayHost}`,
    KANNEL_USERNAME: 'vakta',
    KANNEL_PASSWORD: 'test-kannel-password',
    SMS_SENDER: 'Vakta',
    SMS_REPORT_BASE_URL: `http://${gatewayHost}`,
    BARESIP_CONFIG_DIRECTORY: resolveProjectPath('deploy/baresip'),
    // Without its programs, the voice gateway fails before it opens a socket.
    PATH: '/nonexistent',
    SMTP_URL: `smtp://${gatewayHost}`,
    EMAIL_SENDER: 'vakta@example.com',
    MEDIA_PLAYBACK_URL: `http://${gatewayHost}`,
    MEDIA_PUBLISH_URL: `rtsps://${gatewayHost}`,
  };
}

/** Runs the output of `npm run build` with exactly `environment`, and without a .env file. */
export function spawnBackendProcess(
  environment: Record<string, string>,
  nodeArguments: string[] = [],
) {
  const child = spawn(
    process.execPath,
    [...nodeArguments, resolveProjectPath('backend/dist/main.js')],
    {
      cwd: tmpdir(),
      env: environment,
    },
  );
  const outputLines: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', (line) => outputLines.push(line));
  }
  return { child, outputLines, exitCode: once(child, 'close').then(([code]) => code) };
}

/**
 * Resolves once the backend listens. Each gateway that `environment` does not set resets its
 * connections. `stop` resolves with the exit code.
 */
export async function startBackendProcess(
  environment: Record<string, string>,
  nodeArguments: string[] = [],
) {
  const failingGateway = createServer((socket) => socket.resetAndDestroy());
  const gatewayHost = await listenOnLoopback(failingGateway);
  const backend = spawnBackendProcess(
    { ...createTestEnvironment(gatewayHost), ...environment },
    nodeArguments,
  );
  backend.child.once('close', () => failingGateway.close());
  const line = await waitUntil(() => {
    if (backend.child.exitCode !== null) throw new Error(backend.outputLines.join('\n'));
    return backend.outputLines.find((text) => text.includes('"backend listening"'));
  }, 45_000);
  const { port, metricsPort } = JSON.parse(line);
  return {
    ...backend,
    url: `http://127.0.0.1:${port}`,
    metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      backend.child.kill(signal);
      return backend.exitCode;
    },
  };
}
