import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Clock } from '../../clock';
import type { CallOutcome, VoiceGateway } from '../interfaces';
import { runWithBaresip, type BaresipControl } from './baresipProcess';
import { MAX_MESSAGE_DURATION_SEC, MESSAGE_FILE_NAME, synthesizeSpeech } from './speech';

// Exceeds SIP's 32 s transaction timeout, so that an unreachable trunk is a failure.
const RING_TIMEOUT_SEC = 40;

const OUTCOME_BY_SIP_STATUS: Record<number, CallOutcome> = {
  408: 'no_answer',
  480: 'no_answer',
  486: 'busy',
  487: 'no_answer',
  600: 'busy',
  603: 'busy',
};

async function runCall(
  { sendCommand, messages }: BaresipControl,
  phone: string,
  clock: Clock,
): Promise<CallOutcome> {
  let outcome: CallOutcome | undefined;
  const cancelRingTimer = clock.setTimer(() => {
    outcome = 'no_answer';
    sendCommand('hangup', '');
  }, RING_TIMEOUT_SEC * 1000);
  try {
    // baresip completes the number with the host of the account.
    sendCommand('dial', phone);
    for await (const { type, param = '', direction, ok, data } of messages) {
      if (ok === false) throw new Error(`baresip refused a command: ${data}`);
      if (direction !== 'outgoing') continue;
      if (type === 'CALL_ESTABLISHED' && !outcome) {
        cancelRingTimer();
        outcome = 'answered';
        // As the initial source, the message would play during early media, before the answer.
        sendCommand('ausrc', `aufile,${MESSAGE_FILE_NAME}`);
      } else if (type === 'CALL_CLOSED') {
        outcome ??= OUTCOME_BY_SIP_STATUS[Number.parseInt(param, 10)];
        if (!outcome) throw new Error(`call failed: ${param}`);
        return outcome;
      }
    }
    throw new Error('baresip exited before the call ended');
  } finally {
    cancelRingTimer();
  }
}

/** Runs one baresip process per call, with the `config` and `accounts` of `configDirectory`. */
export function createBaresipGateway(configDirectory: string, clock: Clock): VoiceGateway {
  return {
    async placeCall(message, signal) {
      const workingDirectory = await mkdtemp(join(tmpdir(), 'vakta-call-'));
      const maxLifetimeSec = 2 * (RING_TIMEOUT_SEC + MAX_MESSAGE_DURATION_SEC);
      try {
        await synthesizeSpeech(message, workingDirectory, signal);
        return await runWithBaresip(
          { configDirectory, workingDirectory, maxLifetimeSec, signal },
          (control) => runCall(control, message.phone, clock),
        );
      } finally {
        await rm(workingDirectory, { recursive: true, force: true });
      }
    },
  };
}
