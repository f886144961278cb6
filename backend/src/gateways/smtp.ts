import { hash } from 'node:crypto';
import { once } from 'node:events';
import { Socket } from 'node:net';
import { createTransport } from 'nodemailer';
import type { EmailGateway } from './interfaces';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

interface SmtpOptions {
  url: string;
  senderAddress: string;
}

export function createSmtpGateway({ url, senderAddress }: SmtpOptions): EmailGateway {
  // Messages hold sign-in codes, so they leave the machine over TLS only.
  const isLoopback = LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
  const tlsOptions = { requireTLS: !isLoopback, ignoreTLS: isLoopback };

  return {
    async sendEmail({ id, address, subject, text }, signal) {
      signal.throwIfAborted();
      // nodemailer takes no signal; aborting destroys its socket instead.
      const socket = new Socket({ signal });
      await Promise.race([
        once(socket, 'error').then(([error]) => Promise.reject(error)),
        createTransport({ url, socket, ...tlsOptions }).sendMail({
          from: { name: 'Vakta', address: senderAddress },
          to: { name: '', address },
          messageId: `<${hash('sha256', id, 'base64url')}@${senderAddress.split('@')[1]}>`,
          subject,
          text,
        }),
      ]).catch((error: Error) => {
        // The message is logged, and a server's refusal quotes the recipient.
        error.message = error.message.replaceAll(address, '[address]');
        throw error;
      });
    },
  };
}
