import { request } from 'undici';
import type { SmsGateway } from './interfaces';

/** Kannel's final delivery report types: delivered, not delivered, rejected by the carrier. */
export const SMS_STATUS_BY_REPORT_TYPE = { 1: 'delivered', 2: 'failed', 16: 'failed' } as const;

const REPORT_MASK = Object.keys(SMS_STATUS_BY_REPORT_TYPE).reduce(
  (mask, type) => mask | Number(type),
  0,
);
// GSM 03.38 with its extension table. In 7-bit coding Kannel replaces any other character with "?".
const GSM_TEXT_PATTERN = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const GSM_CODING = 0;
const UCS2_CODING = 2;

interface KannelOptions {
  url: string;
  username: string;
  password: string;
  sender: string;
  /** Returns the callback URL, in which Kannel replaces `%d` with the report type. */
  buildReportUrl: (messageId: string) => string;
}

export function createKannelGateway(options: KannelOptions): SmsGateway {
  return {
    async sendSms({ id, phone, text }, signal) {
      // The query holds the password and sign-in codes, so no error includes it.
      const { statusCode, body } = await request(`${options.url}/cgi-bin/sendsms`, {
        query: {
          username: options.username,
          password: options.password,
          from: options.sender,
          to: phone,
          text,
          charset: 'UTF-8',
          coding: GSM_TEXT_PATTERN.test(text) ? GSM_CODING : UCS2_CODING,
          'dlr-mask': REPORT_MASK,
          'dlr-url': options.buildReportUrl(id),
        },
        signal,
      });
      await body.dump();
      if (statusCode !== 202) throw new Error(`Kannel responded with status ${statusCode}`);
    },
  };
}
