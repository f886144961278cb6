import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  VaktaError,
  type Actor,
  type Command,
  type CommandRequest,
  type IssuedCommand,
} from '@vakta/core';
import type { ServerContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/transaction';
import { lockUndeliveredCommands } from '../../models/panels/outbox';
import { findCommandByKey, insertCommand } from '../../models/systems/commands';
import { createBindToken } from '../cameras/createBindToken';
import { applyInput, requireLockedState } from './applySystemChange';

interface CommandOptions extends Pick<IssuedCommand, 'request' | 'schedule'> {
  systemId: string;
  actor: Actor | null;
  /** A repeat of the same user's key returns the first command and issues nothing. */
  idempotencyKey?: string;
}

function assertSameRequest({ action, payload }: Command, request: CommandRequest): void {
  // The stored payload has passed through JSON, which drops undefined fields.
  if (!isDeepStrictEqual({ action, payload }, JSON.parse(JSON.stringify(request)))) {
    throw new VaktaError(
      'idempotency_key_reused',
      `Idempotency-Key belongs to a different request, with action ${action}`,
    );
  }
}

/** Admits and stores a command. A refusal throws before any write. */
export async function issueCommand(
  context: ServerContext,
  transaction: Transaction,
  { systemId, request, actor, schedule, idempotencyKey }: CommandOptions,
): Promise<Command> {
  const issuedBy = actor?.userId ?? null;
  const [locked, earlierCommand, undeliveredCommandIds] = await Promise.all([
    requireLockedState(context, transaction, systemId),
    idempotencyKey && findCommandByKey(transaction, systemId, issuedBy, idempotencyKey),
    request.action === 'disarm' ? lockUndeliveredCommands(transaction, systemId) : undefined,
  ]);
  if (earlierCommand) {
    assertSameRequest(earlierCommand, request);
    return earlierCommand;
  }

  const commandId = randomUUID();
  const { effects, now } = await applyInput(context, transaction, locked, {
    type: 'command',
    commandId,
    request,
    actor,
    schedule,
    undeliveredCommandIds,
  });
  const outcome = effects
    .filter((effect) => effect.type === 'complete_command')
    .find((effect) => effect.commandId === commandId);
  const command = await insertCommand(
    transaction,
    { id: commandId, systemId, issuedBy, idempotencyKey, request, outcome },
    now,
  );
  if (request.action !== 'camera_bind' || !actor) return command;
  const grant = { systemId, commandId, actor, ...request.payload };
  return { ...command, bindToken: await createBindToken(context, transaction, grant) };
}

/** Runs `issueCommand` in a transaction of its own. */
export function commitCommand(context: ServerContext, options: CommandOptions): Promise<Command> {
  return runInTransaction(context.pool, (transaction) =>
    issueCommand(context, transaction, options),
  );
}
