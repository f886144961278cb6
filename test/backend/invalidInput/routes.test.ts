import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { routerFactories } from '@vakta/backend/routes/index';
import { HTTP_STATUS_BY_CODE } from '@vakta/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createCameraScenario } from '../../support/scenarios/cameraScenario';
import { ACCOUNT_SAMPLES } from './accountSamples';
import { SEED, startAuditedServer } from './auditedServer';
import {
  createRequestMutationArbitrary,
  listFixedRequestMutations,
  serializeRequest,
} from './requestMutations';
import { SYSTEM_SAMPLES } from './systemSamples';

const SAMPLES = { ...ACCOUNT_SAMPLES, ...SYSTEM_SAMPLES };
/** Node refuses oversized headers itself, without a body. */
const HEADERS_TOO_LARGE = 431;

const server = await startAuditedServer();
afterAll(() => server.stop());

const routes = routerFactories
  .flatMap((createRouter) => createRouter(server.context).stack)
  .flatMap(({ route: { path, methods } }) =>
    Object.keys(methods).map((name) => {
      const method = name.toUpperCase();
      const relativePath = path.replace(/^\/api\/v1(\/systems\/:systemId)?/, '') || '/';
      return { method, path, sampleKey: `${method} ${relativePath}` };
    }),
  );

// A route without a sample gets a request without a body or query.
const cases = routes
  .flatMap((route) =>
    [SAMPLES[route.sampleKey] ?? (() => ({}))]
      .flat()
      .map((createSample) => ({ ...route, createSample })),
  )
  .map((testCase, index) => [testCase.sampleKey, SEED + index, testCase]);

async function sendRequest(validRequest, mutation = undefined) {
  const { text, ...options } = serializeRequest(validRequest, mutation);
  const [response] = await once(
    createHttpRequest(server.url, options).end(Buffer.from(text)),
    'response',
  );
  return { status: response.statusCode, text: await readText(response) };
}

test('has no sample for a route that does not exist', () => {
  expect(routes.map(({ sampleKey }) => sampleKey)).toEqual(
    expect.arrayContaining(Object.keys(SAMPLES)),
  );
});

test.each(cases)(
  '%s accepts a mutated request, or refuses it and changes nothing (seed %i)',
  async (_sampleKey, seed, { method, path, createSample }) => {
    const scenario = await createCameraScenario(server);
    let camera;
    const getCamera = () => (camera ??= scenario.bindCamera());
    const defaultIds = { systemId: scenario.systemId, deviceId: scenario.devices.frontDoor.id };
    const defaultParams = Object.entries(defaultIds).filter(([name]) => path.includes(`:${name}`));

    async function createValidRequest() {
      const sample = await createSample(server, { ...scenario, getCamera });
      await server.waitUntilIdle();
      expect((await server.takeAudit()).errorLogs).toEqual([]);
      const params = { ...Object.fromEntries(defaultParams), ...sample.params };
      return {
        method,
        path,
        token: scenario.members.owner.token,
        query: {},
        headers: {},
        ...sample,
        params,
      };
    }

    let validRequest = await createValidRequest();
    const examples = listFixedRequestMutations(validRequest).map((mutation) => [mutation]);
    await fc.assert(
      fc.asyncProperty(createRequestMutationArbitrary(validRequest), async (mutation) => {
        const { status, text } = await sendRequest(validRequest, mutation);
        const { writtenTables, errorLogs } = await server.takeAudit();
        expect(errorLogs).toEqual([]);
        if (mutation.type === 'pad') expect(status).toBe(413);
        if (mutation.part === 'params') expect(status).toBeOneOf([400, 404, HEADERS_TOO_LARGE]);
        if (status < 300) {
          if (writtenTables.length > 0) validRequest = await createValidRequest();
          return;
        }
        expect(status).toBeOneOf([400, 401, 403, 404, 409, 413, HEADERS_TOO_LARGE]);
        expect(writtenTables).toEqual([]);
        if (status !== HEADERS_TOO_LARGE) {
          expect(HTTP_STATUS_BY_CODE[JSON.parse(text).error.code]).toBe(status);
        }
      }),
      { seed, examples, numRuns: 2 * examples.length + 5, endOnFailure: true },
    );

    // The unchanged request succeeds, so each refusal was due to its mutation.
    const { status, text } = await sendRequest(validRequest);
    expect(status, text).toBeLessThan(300);
    for (const readPath of ['/status', '/events']) {
      expect((await scenario.clients.admin.get(readPath)).status).toBe(200);
    }
  },
);
