import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { delimiter, dirname, join } from 'node:path';
import express from 'express';
import { SMTPServer } from 'smtp-server';
import { startGorushStandIn } from '../../support/gorushStandIn';
import { startMessageGateway } from './messageGateway';

function createKannelServer(recordAttempt) {
  return createHttpServer(
    express().get('/cgi-bin/sendsms', ({ query }, response) => {
      const id = new URL(query['dlr-url']).searchParams.get('message');
      const behavior = recordAttempt({ id, recipient: query.to, text: query.text });
      if (behavior !== 'hang') response.sendStatus(behavior === 'accept' ? 202 : 503);
    }),
  );
}

/** Speaks the netstring protocol of baresip's ctrl_tcp module. */
function createBaresipControlServer(recordAttempt) {
  return createTcpServer((socket) => {
    function sendEvent(type, param) {
      const json = JSON.stringify({ type, param, direction: 'outgoing' });
      socket.write(`${json.length}:${json},`);
    }
    socket.on('error', () => socket.destroy());
    socket.once('data', (netstring) => {
      const { params: recipient } = JSON.parse(/{.*}/.exec(String(netstring))[0]);
      const behavior = recordAttempt({ recipient });
      if (behavior === 'fail') sendEvent('CALL_CLOSED', '503 Service Unavailable');
      if (behavior !== 'accept') return;
      sendEvent('CALL_ESTABLISHED', '');
      sendEvent('CALL_CLOSED', 'end of file');
    });
  });
}

function createSmtpServer(recordAttempt) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const behavior = recordAttempt({ recipient: address });
      if (behavior !== 'hang') callback(behavior === 'fail' ? new Error('mailbox busy') : null);
    },
  });
  // A killed backend resets its connection.
  return smtpServer.on('error', () => {}).server;
}

/** Starts a loopback stand-in for each gateway. `environment` points a backend at them. */
export async function startGatewayStandIns() {
  const push = await startGorushStandIn();
  const sms = await startMessageGateway(createKannelServer);
  const voice = await startMessageGateway(createBaresipControlServer);
  const email = await startMessageGateway(createSmtpServer);
  return {
    push,
    sms,
    voice,
    email,
    environment: {
      GORUSH_URL: push.url,
      KANNEL_URL: `http://${sms.host}`,
      SMTP_URL: `smtp://${email.host}`,
      PATH: [join(import.meta.dirname, 'bin'), dirname(process.execPath)].join(delimiter),
      VOICE_STAND_IN_PORT: voice.host.split(':')[1],
    },
    stop: () => [push, sms, voice, email].forEach((gateway) => gateway.stop()),
  };
}
