import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { hashSecret } from '@vakta/backend/services/secrets';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, onTestFinished, test } from 'vitest';
import {
  claimPanel,
  createVerifiedUser,
  listEvents,
} from '../../support/scenarios/accountFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

function runCliCommand(name, ...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `backend/src/cli/${name}.ts`, ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    },
  );
}

test('provisioning registers the printed secret and writes a label that scans as the serial', async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'vakta-labels-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const { stdout } = await runCliCommand('provisionPanel', '--output-directory', outputDirectory);
  const { serial, secret, label } = Object.fromEntries(
    stdout.split('\n').map((line) => line.split(': ')),
  );

  const { data, width, height } = PNG.sync.read(await readFile(label));
  expect(jsQR(data, width, height).data).toBe(serial);
  const { rows } = await server.context.pool.query(
    'SELECT secret_hash FROM panels WHERE serial = $1',
    [serial],
  );
  expect(rows).toEqual([{ secret_hash: hashSecret(secret) }]);
});

test('a released panel can be claimed again, without the previous sensors and remotes', async () => {
  const { panel, clients } = await server.createScenario();
  await runCliCommand('releasePanel', ...panel.serial.toLowerCase().split('-'));
  expect((await clients.owner.get('/status')).body.system).toMatchObject({
    panelSerial: null,
    online: false,
  });
  expect(await listEvents(clients.owner, 'setting')).toMatchObject([{ code: 'panel_released' }]);
  await expect(runCliCommand('releasePanel', panel.serial)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`panel ${panel.serial} is not claimed`),
  });

  const { client } = await createVerifiedUser(server);
  const { body } = await claimPanel(client, panel.serial);
  await server.advanceClock(31);
  expect((await client.get(`/systems/${body.id}/status`)).body.devices).toEqual([]);
  expect(server.simulators.get(panel.serial).getState().zones).toEqual([]);
});
