import { isTransientDatabaseError } from '@vakta/backend/db/errors';
import { runInTransaction } from '@vakta/backend/db/transaction';
import pg from 'pg';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createRawPanelScenario } from '../../support/scenarios/alarmScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer({ logger: pino({ level: 'silent' }) });

/** Makes the next write to `table` fail with the SQLSTATE named `conditionName`. */
async function failNextWrite(table, conditionName) {
  const { pool } = server.context;
  await pool.query(`
    CREATE SCHEMA fault;
    CREATE SEQUENCE fault.write_count;
    CREATE FUNCTION fault.raise_error() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF nextval('fault.write_count') = 1 THEN RAISE ${conditionName}; END IF;
        RETURN NEW;
      END $$;
    CREATE TRIGGER fault BEFORE INSERT OR UPDATE ON ${table}
      FOR EACH ROW EXECUTE FUNCTION fault.raise_error()`);
  onTestFinished(() => pool.query('DROP SCHEMA fault CASCADE'));
}

test.each([
  ['read_only_sql_transaction', 'systems'],
  ['deadlock_detected', 'systems'],
  ['lock_not_available', 'systems'],
  ['invalid_password', 'systems'],
  ['invalid_catalog_name', 'systems'],
  ['disk_full', 'incidents'],
  ['io_error', 'jobs'],
])('retries an alarm after %s on table %s', async (conditionName, table) => {
  const { rawPanel, getPushes } = await createRawPanelScenario(server);
  await failNextWrite(table, conditionName);
  await rawPanel.sendEvent({ zone: 'd-5', code: 'smoke' }, { id: 1 });
  expect(rawPanel.getFrames('error')).toEqual([]);
  expect(getPushes('alarm')).toHaveLength(1);
});

test('rejects a pipelined statement with the error that aborted its transaction', async () => {
  const result = runInTransaction(server.context.pool, (transaction) => {
    transaction.query('SELECT 1 / 0').catch(() => {});
    return transaction.query('SELECT 1');
  });
  await expect(result).rejects.toThrow('division by zero');
});

test('classifies the missing Unix socket of a stopped server as transient', async () => {
  const client = new pg.Client({ host: import.meta.dirname });
  await expect(client.connect()).rejects.toSatisfy(isTransientDatabaseError);
});
