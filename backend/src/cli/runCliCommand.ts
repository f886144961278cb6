import dotenv from 'dotenv';
import { pino } from 'pino';
import { systemClock } from '../clock';
import type { DatabaseContext } from '../context';
import { createPool } from '../db/pool';

/** Runs an operator's command on DATABASE_URL. Prints its output, or its error with exit code 1. */
export async function runCliCommand(
  command: (context: DatabaseContext) => Promise<string>,
): Promise<void> {
  dotenv.config({ quiet: true });
  try {
    const databaseUrl = process.env.DATABASE_URL;
    if (!databaseUrl) throw new Error('DATABASE_URL must be set in the environment or in .env');
    const pool = createPool(databaseUrl, 1, pino({ level: 'silent' }));
    console.log(await command({ pool, clock: systemClock }).finally(() => pool.end()));
  } catch (error) {
    // A refused connection to a host with several addresses has no message of its own.
    const { message } = (error instanceof AggregateError ? error.errors[0] : error) as Error;
    console.error(message);
    process.exitCode = 1;
  }
}
