import { once } from 'node:events';
import { createServer } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { createSmtpGateway } from '@vakta/backend/gateways/smtp';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../support/listenOnLoopback';

const PASSWORD = 'p@ss:word';
const message = {
  id: 'job:1',
  address: 'anna@example.com',
  subject: 'Kod',
  text: 'Din kod är 123456',
};

async function startSmtpServer(listenAddress = undefined) {
  const emails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      password === PASSWORD ? callback(null, { user: username }) : callback(new Error('refused')),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.startsWith('unknown') ? new Error(`<${address}> is unknown`) : null),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      emails.push({ recipients, source: await readText(stream) });
      callback();
    },
  });
  onTestFinished(() => server.close());
  return { emails, host: await listenOnLoopback(server.server, listenAddress) };
}

function sendEmail(
  host,
  { password = PASSWORD, signal = new AbortController().signal, ...fields } = {},
) {
  const url = `smtp://vakta:${encodeURIComponent(password)}@${host}`;
  const gateway = createSmtpGateway({ url, senderAddress: 'alarm@example.com' });
  return gateway.sendEmail({ ...message, ...fields }, signal);
}

test('delivers Swedish text, with the same Message-ID on a retry', async () => {
  const { host, emails } = await startSmtpServer();
  await sendEmail(host);
  await sendEmail(host);
  expect(emails[0].recipients).toEqual(['anna@example.com']);
  expect(emails[0].source).toContain('From: Vakta <alarm@example.com>');
  expect(emails[0].source).toContain('Din kod =C3=A4r 123456');
  expect(emails[1].source).toContain(/^Message-ID:\s+<.+>/m.exec(emails[0].source)[0]);
});

test('keeps a line break in the subject from adding a header', async () => {
  const { host, emails } = await startSmtpServer();
  await sendEmail(host, { subject: 'Villa\r\nBcc: other@example.com' });
  expect(emails).toEqual([
    { recipients: ['anna@example.com'], source: expect.not.stringMatching(/^Bcc:/m) },
  ]);
});

test('rejects when the server refuses the credentials', async () => {
  const { host } = await startSmtpServer();
  await expect(sendEmail(host, { password: 'wrong' })).rejects.toMatchObject({ code: 'EAUTH' });
});

test('omits the recipient from the error of a refusal', async () => {
  const { host } = await startSmtpServer();
  await expect(sendEmail(host, { address: 'unknown@example.com' })).rejects.toThrow(
    '<[address]> is unknown',
  );
});

test('requires TLS from any host but localhost', async () => {
  const { host } = await startSmtpServer('127.0.0.2');
  await expect(sendEmail(host)).rejects.toMatchObject({ code: 'ETLS' });
});

test('closes the connection to a silent server on abort', async () => {
  const server = createServer();
  onTestFinished(() => void server.close());
  const controller = new AbortController();
  const send = sendEmail(await listenOnLoopback(server), { signal: controller.signal });
  const [socket] = await once(server, 'connection');
  controller.abort();
  await Promise.all([expect(send).rejects.toThrow('aborted'), once(socket, 'close')]);
});
