import { execFileSync } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdirSync, readdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createBaresipGateway } from '@vakta/backend/gateways/voice/baresip';
import { findFreePort } from '@vakta/backend/gateways/voice/findFreePort';
import { afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createDevClock } from '../../dev/server/devClock';
import { readDeployFile, setUpPrograms } from './support/programs';
import {
  buildScenario,
  receiveRequest,
  sendResponse,
  SIP_CREDENTIALS,
} from './support/sipScenario';

const PHONE = '+46701740605';
const RTP_HEADER_BYTES = 12;
// G.711 µ-law stores the inverted magnitude in the low 7 bits.
const MAX_AUDIBLE_CODE = 0x4f;

const { directory, startProgram, readFile, writeFile } = setUpPrograms();
const callDirectory = join(directory, 'calls');

beforeAll(() => {
  // baresip binds RTP to every interface, so `npm run test:gateways` uses a network namespace.
  expect(Object.keys(networkInterfaces())).toEqual(['lo']);
  mkdirSync(callDirectory);
  vi.stubEnv('TMPDIR', callDirectory);
  writeFile('config', `${readDeployFile('baresip/config')}net_interface 127.0.0.1\n`);
});
afterEach(() => expect(readdirSync(callDirectory)).toEqual([]));

/** Starts SIPp as the trunk, with the steps of `buildSteps`, and calls through it. */
async function placeCall(buildSteps, { text = 'Fire', language = 'en' } = {}) {
  const rtpSocket = createSocket('udp4').bind(0, '127.0.0.1');
  onTestFinished(() => void rtpSocket.close());
  await once(rtpSocket, 'listening');
  const payloads = [];
  rtpSocket.on('message', (packet) => payloads.push(packet.subarray(RTP_HEADER_BYTES)));

  const port = await findFreePort();
  const { username, password } = SIP_CREDENTIALS;
  writeFile(
    'accounts',
    `<sip:alarm@127.0.0.1:${port}>;auth_user=${username};auth_pass=${password};regint=0\n`,
  );
  writeFile('scenario.xml', buildScenario(buildSteps(rtpSocket.address().port)));
  writeFile('sip.log', '');
  const trunk = startProgram(
    'sipp',
    `-sf scenario.xml -i 127.0.0.1 -p ${port} -m 1 -nostdin -trace_msg -message_file sip.log`.split(
      ' ',
    ),
  );

  const clock = createDevClock();
  const controller = new AbortController();
  const gateway = createBaresipGateway(directory, clock);
  const outcome = gateway.placeCall({ id: '1', phone: PHONE, text, language }, controller.signal);
  return { outcome, trunk, payloads, clock, controller };
}

const countAudibleSamples = (samples) =>
  samples.filter((code) => (code & 0x7f) <= MAX_AUDIBLE_CODE).length;

function synthesizeReference({ text, language }) {
  const input = execFileSync('espeak-ng', ['-v', language, '-s', '150', '--stdout'], {
    input: text,
    env: { ...process.env, XDG_RUNTIME_DIR: directory },
  });
  return execFileSync('sox', '-V1 -t wav - -t ul - gain -3 rate 8000'.split(' '), { input });
}

const ringUntilCancel = () => [
  sendResponse('180 Ringing'),
  receiveRequest('CANCEL'),
  sendResponse('200 OK'),
  sendResponse('487 Request Terminated', { headers: ['CSeq: [last_cseq_number] INVITE'] }),
];

const waitForRinging = () =>
  expect.poll(() => readFile('sip.log'), { timeout: 30_000 }).toContain('180 Ringing');

test('speaks the whole Swedish message three times after the answer, then hangs up', async () => {
  const message = { text: '--help på 2', language: 'sv' };
  const { outcome, trunk, payloads } = await placeCall(
    (rtpPort) => [
      // Early media goes to another port, so speech before the answer would be missing.
      sendResponse('183 Session Progress', { rtpPort: '[media_port]' }),
      '<pause milliseconds="3000"/>',
      sendResponse('200 OK', { rtpPort }),
      receiveRequest('ACK'),
      receiveRequest('BYE'),
      sendResponse('200 OK'),
    ],
    message,
  );
  expect(await outcome).toBe('answered');
  expect(await trunk.exitCode).toBe(0);
  expect(readFile('sip.log')).toContain(`INVITE sip:${PHONE}@127.0.0.1`);
  const repeatCount =
    countAudibleSamples(Buffer.concat(payloads)) /
    countAudibleSamples(synthesizeReference(message));
  expect(repeatCount).toBeCloseTo(3, 1);
});

test.each([
  ['486 Busy Here', 'busy'],
  ['603 Decline', 'busy'],
  ['480 Temporarily Unavailable', 'no_answer'],
])('reports %s as %s', async (status, expectedOutcome) => {
  const { outcome } = await placeCall(() => [sendResponse(status), receiveRequest('ACK')]);
  expect(await outcome).toBe(expectedOutcome);
});

test('rejects when the trunk fails', async () => {
  const { outcome } = await placeCall(() => [
    sendResponse('503 Unavailable'),
    receiveRequest('ACK'),
  ]);
  await expect(outcome).rejects.toThrow('call failed: 503 Unavailable');
});

test('cancels after 40 s of ringing and reports no_answer', async () => {
  const { outcome, trunk, clock } = await placeCall(ringUntilCancel);
  await waitForRinging();
  clock.jumpByDuration(40_000);
  expect(await outcome).toBe('no_answer');
  expect(await trunk.exitCode).toBe(0);
});

test('cancels the call and rejects on abort', async () => {
  const { outcome, trunk, controller } = await placeCall(ringUntilCancel);
  await waitForRinging();
  controller.abort();
  await expect(outcome).rejects.toThrow('aborted');
  expect(await trunk.exitCode).toBe(0);
});

test('rejects when the accounts file has no trunk, as shipped', async () => {
  writeFile('accounts', readDeployFile('baresip/accounts'));
  const gateway = createBaresipGateway(directory, createDevClock());
  const message = { id: '1', phone: PHONE, text: 'Fire', language: 'en' };
  await expect(gateway.placeCall(message, new AbortController().signal)).rejects.toThrow(
    'baresip refused a command',
  );
});
