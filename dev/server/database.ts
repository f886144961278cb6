import { fileURLToPath } from 'node:url';
import { config as loadEnvironment } from 'dotenv';
import pg from 'pg';

const ENVIRONMENT_FILES = ['../../.env', '../../.env.example'].map((path) =>
  fileURLToPath(new URL(path, import.meta.url)),
);

/** Returns DATABASE_URL, with its database replaced by `databaseName` if given. */
export function getDatabaseUrl(databaseName?: string): string {
  const environment: Record<string, string> = {};
  loadEnvironment({ path: ENVIRONMENT_FILES, processEnv: environment, quiet: true });
  const url = new URL(process.env.DATABASE_URL ?? environment.DATABASE_URL ?? '');
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export class DatabaseConnectionError extends Error {
  override readonly name = 'DatabaseConnectionError';
}

async function runMaintenanceQuery(text: string, values?: unknown[]) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new DatabaseConnectionError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${message || code}). ` +
        'Start PostgreSQL and create the role shown in README.md, or set DATABASE_URL in .env.',
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`,
  );
}
