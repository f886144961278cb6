import { DEFAULT_RATE_LIMITS } from '@vakta/backend/rateLimits';
import { pino } from 'pino';
import { startTestServer } from '../../support/testServer';

export const SEED = 20270107;

// A refusal does count as an attempt, and may increase `version`, which only wakes status polls.
const AUDIT_SQL = `
  CREATE SCHEMA audit;
  CREATE UNLOGGED TABLE audit.writes (table_name text);
  CREATE FUNCTION audit.record_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF to_jsonb(OLD) - 'version' IS DISTINCT FROM to_jsonb(NEW) - 'version' THEN
        INSERT INTO audit.writes VALUES (TG_TABLE_NAME);
      END IF;
      RETURN NULL;
    END $$;
  DO $$
    DECLARE table_name text;
    BEGIN
      FOR table_name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public'
                        AND tablename NOT IN ('rate_limit_counters', 'one_time_codes') LOOP
        EXECUTE format('CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON %I
                        FOR EACH ROW EXECUTE FUNCTION audit.record_write()', table_name);
      END LOOP;
    END $$`;

/**
 * Starts a server that records its committed writes and logged errors. No rate limit refuses
 * input before its validation, and the clock stands still, so that no timer writes.
 */
export async function startAuditedServer() {
  const errorLogs = [];
  const rateLimits = Object.keys(DEFAULT_RATE_LIMITS).map((name) => [
    name,
    { maxCount: 1e9, windowSec: 1 },
  ]);
  const server = await startTestServer({
    logger: pino({ level: 'error' }, { write: (line) => errorLogs.push(line) }),
    config: { trustedProxyCount: 1, rateLimits: Object.fromEntries(rateLimits) },
  });
  const { pool, clock } = server.context;
  const nowMs = clock.now();
  clock.now = () => nowMs;
  await pool.query(AUDIT_SQL);

  return {
    ...server,
    /** Returns the tables written and the errors logged since the previous call. */
    async takeAudit() {
      const { rows } = await pool.query('DELETE FROM audit.writes RETURNING table_name');
      return { writtenTables: rows.map((row) => row.table_name), errorLogs: errorLogs.splice(0) };
    },
  };
}
