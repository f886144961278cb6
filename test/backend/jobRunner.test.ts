import { randomUUID } from 'node:crypto';
import { createJobRunner } from '@vakta/backend/jobs/jobRunner';
import { claimDueJobs, createJob, deleteClaimedJob, enqueueJobs } from '@vakta/backend/models/jobs';
import { callGateway } from '@vakta/backend/services/notifications/callGateway';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();

/** A job type of its own, which the server's runner does not claim. */
function createQueue() {
  const type = `test_${randomUUID()}`;
  const { pool, clock, logger } = server.context;
  const context = { ...server.context, logger: logger.child({}, { level: 'silent' }) };
  return {
    type,
    enqueuePayloads: (payloads, { delayMs = 0, key = undefined } = {}) =>
      enqueueJobs(
        pool,
        payloads.map((payload) => createJob(type, payload, clock.now() + delayMs, key)),
      ),
    listRows: async () => (await pool.query('SELECT * FROM jobs WHERE type = $1', [type])).rows,
    async startRunner(runJob, options = {}, otherHandlers = []) {
      const runner = createJobRunner(context, [
        { type, concurrency: 4, runJob, ...options },
        ...otherHandlers,
      ]);
      await runner.start();
      onTestFinished(runner.stop);
      return runner;
    },
  };
}

/** A handler that stays running until `finishJobs`, or until its runner stops. */
function createBlockingHandler() {
  let finishJobs;
  const completion = new Promise((resolve) => (finishJobs = () => resolve(undefined)));
  const runJob = vi.fn((_context, _job, signal) => {
    signal.addEventListener('abort', finishJobs);
    return completion;
  });
  return { runJob, finishJobs };
}

const listJobs = (runJob) => runJob.mock.calls.map(([, job]) => job);

test('runs a job once at its due time, and deletes it', async () => {
  const queue = createQueue();
  const runJob = vi.fn();
  const runner = await queue.startRunner(runJob);
  await queue.enqueuePayloads(['payload'], { delayMs: 60_000 });
  await runner.drainJobs();
  expect(runJob).not.toHaveBeenCalled();

  server.clock.jumpByDuration(60_000);
  await waitUntil(async () => (await queue.listRows()).length === 0);
  expect(listJobs(runJob)).toMatchObject([{ payload: 'payload', attemptCount: 1 }]);
});

test('two runners run each job exactly once', async () => {
  const queue = createQueue();
  const runJob = vi.fn();
  await Promise.all([queue.startRunner(runJob), queue.startRunner(runJob)]);
  const payloads = Array.from({ length: 200 }, (_item, index) => index);
  await queue.enqueuePayloads(payloads);

  await waitUntil(async () => (await queue.listRows()).length === 0);
  expect(
    listJobs(runJob)
      .map(({ payload }) => payload)
      .sort((left, right) => left - right),
  ).toEqual(payloads);
});

test("takes over a crashed runner's job when its lease expires, and voids the old lease", async () => {
  const { pool, clock } = server.context;
  const queue = createQueue();
  await queue.enqueuePayloads(['payload']);
  const claimJobs = () => claimDueJobs(pool, new Map([[queue.type, 1]]), new Date(clock.now()), []);
  const [abandonedJob] = await claimJobs();
  const [{ lease_expires_at: leaseExpiry }] = await queue.listRows();
  const { runJob, finishJobs } = createBlockingHandler();
  await queue.startRunner(runJob);

  await waitUntil(() => runJob.mock.calls.length > 0);
  expect((await pool.query('SELECT WHERE now() >= $1', [leaseExpiry])).rowCount).toBe(1);
  expect(listJobs(runJob)).toMatchObject([{ id: abandonedJob.id, attemptCount: 2 }]);
  expect(await deleteClaimedJob(pool, abandonedJob)).toBe(false);
  finishJobs();
});

test('renews the lease of a long job while the shared pool is exhausted', async () => {
  const { pool } = server.context;
  const queue = createQueue();
  const { runJob, finishJobs } = createBlockingHandler();
  await Promise.all([queue.startRunner(runJob), queue.startRunner(runJob)]);
  await queue.enqueuePayloads(['payload']);
  const firstExpiry = await waitUntil(async () => (await queue.listRows())[0].lease_expires_at);

  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  try {
    const text = `SELECT FROM jobs WHERE type = $1 AND lease_expires_at > $2::timestamptz + interval '3 seconds'`;
    await waitUntil(async () => (await clients[0].query(text, [queue.type, firstExpiry])).rowCount);
  } finally {
    for (const client of clients) client.release();
  }
  expect(runJob).toHaveBeenCalledTimes(1);
  finishJobs();
});

test('a type at its concurrency limit does not delay another type', async () => {
  const [slowQueue, fastQueue] = [createQueue(), createQueue()];
  const { runJob, finishJobs } = createBlockingHandler();
  const fastHandler = { type: fastQueue.type, concurrency: 1, runJob: vi.fn() };
  const runner = await slowQueue.startRunner(runJob, { concurrency: 2 }, [fastHandler]);
  await slowQueue.enqueuePayloads([1, 2, 3, 4, 5]);
  await fastQueue.enqueuePayloads([1, 2]);

  await waitUntil(() => fastHandler.runJob.mock.calls.length === 2);
  expect(runJob).toHaveBeenCalledTimes(2);
  finishJobs();
  await runner.drainJobs();
  expect(runJob).toHaveBeenCalledTimes(5);
});

test('retries a job that throws, with a doubling delay', async () => {
  const queue = createQueue();
  const runJob = vi.fn(async (_context, { attemptCount }) => {
    if (attemptCount < 4) throw new Error('scripted job failure');
  });
  const runner = await queue.startRunner(runJob);
  await queue.enqueuePayloads(['payload']);
  await server.clock.advanceTime(30_000, runner.drainJobs);

  const dueTimesMs = listJobs(runJob).map(({ runAt }) => runAt.getTime());
  expect(dueTimesMs).toHaveLength(4);
  [500, 1000, 2000].forEach((delayMs, index) =>
    expect(dueTimesMs[index + 1] - dueTimesMs[index]).toBeGreaterThanOrEqual(delayMs),
  );
});

test('a keyed job that is replaced while it runs then runs with the new payload', async () => {
  const queue = createQueue();
  const { runJob, finishJobs } = createBlockingHandler();
  const runner = await queue.startRunner(runJob);
  await queue.enqueuePayloads(['first'], { key: 'key' });
  await waitUntil(() => runJob.mock.calls.length === 1);
  await queue.enqueuePayloads(['second'], { key: 'key' });
  await queue.enqueuePayloads(['third'], { key: 'key' });
  finishJobs();
  await runner.drainJobs();

  expect(listJobs(runJob).map(({ payload }) => payload)).toEqual(['first', 'third']);
});

test('two runners share one periodic job', async () => {
  const queue = createQueue();
  const runJob = vi.fn();
  const runners = await Promise.all(
    [0, 1].map(() => queue.startRunner(runJob, { intervalMs: 60_000 })),
  );
  const drainRunners = async () => {
    for (const runner of [...runners, ...runners]) await runner.drainJobs();
  };
  await server.clock.advanceTime(150_000, drainRunners);
  expect(runJob).toHaveBeenCalledTimes(3);
});

test('stop lets a running job finish and claims no further job', async () => {
  const queue = createQueue();
  const { runJob, finishJobs } = createBlockingHandler();
  const runner = await queue.startRunner(runJob, { concurrency: 1 });
  await queue.enqueuePayloads([1, 2]);
  await waitUntil(() => runJob.mock.calls.length === 1);
  const stopping = runner.stop();
  finishJobs();
  await stopping;

  expect(await queue.listRows()).toMatchObject([{ attempt_count: 0 }]);
});

test('stop aborts a hanging gateway call and releases its job to the next runner', async () => {
  const queue = createQueue();
  const sendRequest = vi.fn((_signal) => new Promise(() => {}));
  const runner = await queue.startRunner((context, _job, signal) =>
    callGateway(context, 'voice', sendRequest, signal),
  );
  await queue.enqueuePayloads(['payload']);
  await waitUntil(() => sendRequest.mock.calls.length === 1);
  await runner.stop();
  expect(sendRequest.mock.calls[0][0].aborted).toBe(true);
  expect(await queue.listRows()).toMatchObject([{ lease_token: null }]);

  const runJob = vi.fn();
  await (await queue.startRunner(runJob)).drainJobs();
  expect(listJobs(runJob)).toMatchObject([{ payload: 'payload', attemptCount: 2 }]);
});
