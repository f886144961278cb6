import { isUuid } from '@vakta/core';
import type { ServerContext } from '../../context';
import {
  cancelSmsRetries,
  findSmsAttempt,
  updateDeliveryStatus,
} from '../../models/notifications/deliveries';
import { queueContactRetry } from './contactSequence';
import { isAlertReceived, queueFollowUps } from './followUps';
import { changeIncident } from './incidentAccess';

/** Applies the carrier's report on an incident's SMS. A report on any other SMS is ignored. */
export async function recordSmsReport(
  context: ServerContext,
  messageId: string,
  status: 'delivered' | 'failed',
): Promise<void> {
  const attempt = isUuid(messageId) && (await findSmsAttempt(context.pool, messageId));
  if (!attempt) return;
  await changeIncident(context, attempt, async (scope) => {
    const { transaction, now } = scope;
    if (status === 'failed') {
      const delivery = await updateDeliveryStatus(
        transaction,
        attempt.id,
        ['pending', 'sent'],
        status,
        now,
      );
      if (delivery) await queueContactRetry(scope, delivery);
      return;
    }
    await updateDeliveryStatus(transaction, attempt.id, ['sent'], status, now);
    // The report can precede the gateway's response, or follow a timeout.
    const delivery = await updateDeliveryStatus(
      transaction,
      attempt.id,
      ['pending', 'failed'],
      status,
      now,
    );
    if (!delivery) return;
    await cancelSmsRetries(transaction, messageId, now);
    if (isAlertReceived(delivery)) await queueFollowUps(scope, [delivery.recipientId]);
  });
}
