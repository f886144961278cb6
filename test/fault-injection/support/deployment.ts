import pg from 'pg';
import { createDatabaseIfAbsent, dropDatabase } from '../../../dev/server/database';
import { startBackendProcess } from '../../support/backendProcess';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { generateDatabaseUrl } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import { startGatewayStandIns } from './gatewayStandIns';
import { startPanelProxy } from './panelProxy';

/**
 * One database, its gateways and a first backend process, which reaches the database through
 * `databaseProxy`. Panels connect to the oldest running process, and phones to the newest.
 */
export async function startDeployment() {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const gateways = await startGatewayStandIns();
  const backends = [];
  const simulators = [];
  const lockHolders = [];
  const listRunningBackends = () =>
    backends.filter(({ child }) => !child.killed && child.exitCode === null);
  const panelProxy = await startPanelProxy(() => listRunningBackends()[0]);
  const fetchPath = (path, options = {}) =>
    fetch(`${listRunningBackends().at(-1).url}${path}`, options);

  async function startBackend() {
    const backend = await startBackendProcess({
      ...gateways.environment,
      DATABASE_URL: databaseProxy.databaseUrl,
      DATABASE_POOL_SIZE: '4',
    });
    backends.push(backend);
    return backend;
  }

  /** Stops a backend at its next statement on `table` that conflicts with `lockMode`. */
  async function lockTable(table, lockMode) {
    const client = new pg.Client(databaseUrl);
    lockHolders.push(client);
    await client.connect();
    await client.query(`BEGIN; LOCK TABLE ${table} IN ${lockMode} MODE`);
    const waiterSql = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))';
    return {
      waitForBackend: () => waitUntil(async () => (await client.query(waiterSql)).rowCount),
      release: () => client.end(),
    };
  }

  await startBackend();
  return {
    pool,
    databaseProxy,
    gateways,
    backends,
    simulators,
    panelUrl: panelProxy.url,
    startBackend,
    lockTable,
    /** Sends SIGKILL, by default to the process that holds the panels. */
    killBackend: (backend = listRunningBackends()[0]) => backend.stop('SIGKILL'),
    fetchPath,
    async restoreDatabase() {
      databaseProxy.allowConnections();
      await waitUntil(async () => (await fetchPath('/readyz')).ok);
    },
    async stop() {
      await Promise.all(backends.map((backend) => backend.stop('SIGKILL')));
      await Promise.all(simulators.map((simulator) => simulator.stop()));
      panelProxy.stop();
      gateways.stop();
      await Promise.all([
        databaseProxy.stop(),
        ...[pool, ...lockHolders].map((client) => client.end()),
      ]);
      await dropDatabase(databaseUrl);
    },
  };
}
