import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { TEST_LOGINS } from '../testLogins';
import { createConsoleRouter } from './consoleRouter';
import { DatabaseConnectionError, getDatabaseUrl } from './database';
import { seedDatabase } from './seedDatabase';
import { startAppBundler } from './startAppBundler';
import { startDevServer } from './startDevServer';

const { values: flags } = parseArgs({
  options: { app: { type: 'boolean' }, lan: { type: 'boolean' } },
});
const port = Number(process.env.PORT ?? 4000);
const appPort = Number(process.env.APP_PORT ?? 8081);

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanInterface = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return (
    lanInterface?.address ?? exitWithMessage('--lan needs an external IPv4 address; found none.')
  );
}

const lanAddress = flags.lan ? getLanAddress() : undefined;
const hostname = lanAddress ?? 'localhost';
const appUrl = flags.app ? `http://${hostname}:${appPort}` : null;

const server = await startDevServer({
  databaseUrl: getDatabaseUrl(),
  port,
  lanAddress,
  pageHandler: await createConsoleRouter(appUrl),
}).catch((error: NodeJS.ErrnoException) => {
  if (error instanceof DatabaseConnectionError) exitWithMessage(error.message);
  if (error.code === 'EADDRINUSE') {
    exitWithMessage(`Port ${port} is in use. Set PORT to a free one.`);
  }
  throw error;
});
await seedDatabase(server);

const backendUrl = `http://${hostname}:${new URL(server.url).port}`;
const bundler = flags.app ? startAppBundler({ backendUrl, port: appPort, lanAddress }) : undefined;

let shutdown: Promise<void> | undefined;
function stopProcesses(exitCode: number): void {
  bundler?.kill();
  shutdown ??= server.stop().finally(() => process.exit(exitCode));
}
process.on('SIGINT', () => stopProcesses(0)).on('SIGTERM', () => stopProcesses(0));
bundler?.on('exit', (exitCode) => {
  if (exitCode) {
    console.error(
      `The app bundler exited with code ${exitCode}. If port ${appPort} is in use, set APP_PORT to a free one.`,
    );
  }
  stopProcesses(exitCode ?? 0);
});

console.log(
  [
    '\nVakta is running. Ctrl-C stops it.',
    `  Console  ${backendUrl}`,
    appUrl && `  App      ${appUrl}`,
    `  API      ${backendUrl}/api/v1`,
    `  Sign in  ${TEST_LOGINS.owner.email} / ${TEST_LOGINS.owner.password}\n`,
  ]
    .filter(Boolean)
    .join('\n'),
);
