import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { createKannelGateway } from '@vakta/backend/gateways/kannel';
import { findFreePort } from '@vakta/backend/gateways/voice/findFreePort';
import { buildSmsReportUrl } from '@vakta/backend/routes/operations/smsReports';
import { beforeAll, expect, test } from 'vitest';
import { generatePhone } from '../../dev/server/scenarios/members';
import { setUpTestServer } from '../support/setUpTestServer';
import { readDeployFile, setUpPrograms } from './support/programs';

const PASSWORD = 'send&secret';
const POLL_OPTIONS = { timeout: 30_000 };

const { directory, startProgram, writeFile } = setUpPrograms();
const [adminPort, boxPort, sendPort, carrierPort] = await Promise.all(
  [1, 2, 3, 4].map(findFreePort),
);

function createGateway(password = PASSWORD) {
  return createKannelGateway({
    url: `http://127.0.0.1:${sendPort}`,
    username: 'vakta',
    password,
    sender: 'Vakta',
    buildReportUrl: (id) => buildSmsReportUrl(server.url, server.context.config.signingSecret, id),
  });
}

const server = setUpTestServer({ gateways: { sms: createGateway() } });
const localSettings = {
  '= 13000': `= ${adminPort}`,
  '= 13001': `= ${boxPort}`,
  '= 13013': `= ${sendPort}`,
  '/var/spool/kannel': directory,
};
let carrier;

beforeAll(async () => {
  const config = readDeployFile('kannel.conf', {
    ...localSettings,
    '# admin-password = PASSWORD': 'admin-password = admin-secret',
    '# password = PASSWORD': `password = "${PASSWORD}"`,
    '# group = smsc': `group = smsc\nsmsc = fake\nsmsc-id = carrier\nour-host = 127.0.0.1\nport = ${carrierPort}`,
  });
  writeFile('kannel.conf', config);
  for (const name of ['messages', 'reports']) mkdirSync(join(directory, name));
  await startProgram('/usr/sbin/bearerbox', ['kannel.conf']).waitForOutput(/Start-up done/);
  await startProgram('/usr/sbin/smsbox', ['kannel.conf']).waitForOutput(/Connected to bearerbox/);
  carrier = startProgram('/usr/lib/kannel/test/fakesmsc', [
    '-H',
    '127.0.0.1',
    '-r',
    carrierPort,
    '-m',
    0,
    '1 2 text unused',
  ]);
});

/** Parses what Kannel's carrier simulator printed for `phone`. */
function getReceivedParts(phone) {
  const lines = carrier.output.matchAll(
    /Got message \d+: <Vakta (\S+) (?:udh (\S+) )?(\S+) (.*)>$/gm,
  );
  return [...lines]
    .filter(([, recipient]) => recipient === phone)
    .map(([, , header, type, content]) => ({
      header,
      bytes: type === 'text' ? Buffer.from(content) : unescapeBuffer(content, true),
    }));
}

async function sendText(text, password = undefined) {
  const phone = generatePhone();
  await createGateway(password).sendSms({ id: 'job:1', phone, text }, new AbortController().signal);
  return phone;
}

test.each([
  ['Swedish text', 'Inbrottslarm på Åsa & Örjans café: ytterdörr är öppen, 100% +1', 'utf-8', 1],
  ['the GSM alphabet', '@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà^{}\\[~]|€', 'utf-8', 1],
  ['characters outside GSM', 'Łódź – 4 °C i ”källaren” 🔥', 'utf-16be', 1],
  ['long GSM text', 'Brandlarm på övervåningen.'.repeat(14), 'utf-8', 3],
  ['long UCS-2 text', 'Frysrisk – 4 °C.'.repeat(12), 'utf-16be', 3],
])('delivers %s intact', async (_name, text, encoding, partCount) => {
  const phone = await sendText(text);
  await expect.poll(() => getReceivedParts(phone), POLL_OPTIONS).toHaveLength(partCount);
  const parts = getReceivedParts(phone);
  expect(new TextDecoder(encoding).decode(Buffer.concat(parts.map(({ bytes }) => bytes)))).toBe(
    text,
  );
  expect(parts.every(({ header }) => header)).toBe(partCount > 1);
});

test("marks an alarm's SMS as delivered on the carrier's report", async () => {
  const { clients } = await server.createScenario();
  const { incidentId } = (await clients.owner.post('/commands', { action: 'emergency' })).body;
  async function getSmsStatuses() {
    const { deliveries } = (await clients.owner.get(`/incidents/${incidentId}`)).body;
    return deliveries.filter(({ channel }) => channel === 'sms').map(({ status }) => status);
  }
  await expect.poll(getSmsStatuses, POLL_OPTIONS).toEqual(['delivered', 'delivered']);
});

test('rejects wrong credentials with an error that holds no password or text', async () => {
  await expect(sendText('123456', 'wrong')).rejects.toThrow(/^Kannel responded with status 403$/);
});

test('does not start with the example configuration, which has no password', async () => {
  writeFile('example.conf', readDeployFile('kannel.conf', localSettings));
  const bearerbox = startProgram('/usr/sbin/bearerbox', ['example.conf']);
  expect(await bearerbox.exitCode).not.toBe(0);
  expect(bearerbox.output).toMatch(/PANIC.*admin-password/);
});
