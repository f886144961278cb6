import { createEnumField, createStringField, parseInput, VaktaError } from '@vakta/core';
import { Router } from 'express';
import { object } from 'yup';
import { SMS_STATUS_BY_REPORT_TYPE } from '../../gateways/kannel';
import { recordSmsReport } from '../../services/incidents/recordSmsReport';
import { createSignature, isValidSignature } from '../../services/signatures';
import type { RouterFactory } from '../routerFactory';

const SMS_REPORT_PATH = '/hooks/sms-report';
const SIGNATURE_PURPOSE = 'sms_report';

type ReportType = `${keyof typeof SMS_STATUS_BY_REPORT_TYPE}`;

const reportSchema = object({
  message: createStringField().required(),
  signature: createStringField().required(),
  type: createEnumField(Object.keys(SMS_STATUS_BY_REPORT_TYPE) as ReportType[]).required(),
});

/** Returns a callback URL that is valid for `messageId` only. */
export function buildSmsReportUrl(
  baseUrl: string,
  signingSecret: string,
  messageId: string,
): string {
  // Kannel expands every percent sequence in the URL, so the id cannot be percent-encoded.
  const message = Buffer.from(messageId).toString('base64url');
  const signature = createSignature(signingSecret, [SIGNATURE_PURPOSE, message]);
  return `${baseUrl}${SMS_REPORT_PATH}?message=${message}&signature=${signature}&type=%d`;
}

export const createSmsReportRouter: RouterFactory = (context) =>
  Router().get(SMS_REPORT_PATH, async (request, response) => {
    const { message, signature, type } = parseInput(reportSchema, request.query);
    if (!isValidSignature(context.config.signingSecret, [SIGNATURE_PURPOSE, message], signature)) {
      throw new VaktaError('forbidden', 'signature does not match message');
    }
    const messageId = Buffer.from(message, 'base64url').toString();
    await recordSmsReport(context, messageId, SMS_STATUS_BY_REPORT_TYPE[type]);
    // Kannel retries a callback unless the status is 200 or 202.
    response.status(200).end();
  });
