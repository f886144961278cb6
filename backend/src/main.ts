import { VaktaError } from '@vakta/core';
import { config as loadEnvironmentFile } from 'dotenv';
import { createDependencies } from './createDependencies';
import { parseEnvironment, type Environment } from './environment';
import { startBackend } from './startBackend';

const SHUTDOWN_TIMEOUT_MS = 20_000;

function readEnvironment(): Environment {
  loadEnvironmentFile({ quiet: true });
  try {
    return parseEnvironment(process.env);
  } catch (error) {
    if (!(error instanceof VaktaError)) throw error;
    const issues = error.details?.fields?.map(({ message }) => `\n  ${message}`).join('');
    console.error(
      `Cannot start. Set these in the environment or .env (see .env.example):${issues}`,
    );
    process.exit(1);
  }
}

const environment = readEnvironment();
const dependencies = createDependencies(environment);
const { logger } = dependencies;

// Also covers a failed start. Jobs are durable, so the next process resumes them.
process.on('uncaughtException', (error) => {
  logger.fatal({ err: error }, 'backend failed');
  process.exit(1);
});

const { port, metricsPort, stop } = await startBackend(environment, dependencies);
// The listeners stay registered, because npm and the terminal each deliver the same signal.
const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
logger.info({ host: environment.HOST, port, metricsPort }, 'backend listening');

logger.info({ signal: await stopSignal }, 'backend stopping');
setTimeout(() => {
  throw new Error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
}, SHUTDOWN_TIMEOUT_MS).unref();
await stop();
logger.info('backend stopped');
