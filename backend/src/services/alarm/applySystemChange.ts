import { randomUUID } from 'node:crypto';
import { transitionAlarmState, VaktaError, type AlarmEffect, type AlarmInput } from '@vakta/core';
import type { ServerDependencies } from '../../context';
import type { Transaction } from '../../db/transaction';
import { lockAlarmState, updateAlarmState, type LockedAlarmState } from '../../models/alarmStates';
import { applyEffect } from './applyEffect';

export type AlarmContext = Pick<ServerDependencies, 'pool' | 'clock'>;

interface AppliedChange extends LockedAlarmState {
  effects: AlarmEffect[];
  /** The time from which the transition computed its deadlines. */
  now: Date;
}

/** Locks the system and loads its state. Throws `not_found` for a deleted system. */
export async function requireLockedState(
  { clock }: AlarmContext,
  transaction: Transaction,
  systemId: string,
): Promise<LockedAlarmState> {
  const locked = await lockAlarmState(transaction, 'id', systemId, new Date(clock.now()));
  if (!locked) throw new VaktaError('not_found', `systemId ${systemId} matches no system`);
  return locked;
}

/** Runs the state machine and stores its result. A refusal throws before any write. */
export async function applyInput(
  { clock }: AlarmContext,
  transaction: Transaction,
  { system, state: previousState }: LockedAlarmState,
  input: AlarmInput,
): Promise<AppliedChange> {
  const now = new Date(clock.now());
  const { state, effects } = transitionAlarmState(previousState, input, now.getTime(), randomUUID);

  async function applyEffects(): Promise<void> {
    for (const effect of effects) await applyEffect(transaction, system, state, effect, now);
  }

  await Promise.all([
    state !== previousState && updateAlarmState(transaction, system.id, state),
    applyEffects(),
  ]);
  return { system, state, effects, now };
}

/** The write path of alarm state: locks the system, applies `input` and stores the effects. */
export async function applySystemChange(
  context: AlarmContext,
  transaction: Transaction,
  systemId: string,
  input: AlarmInput,
): Promise<AppliedChange> {
  const locked = await requireLockedState(context, transaction, systemId);
  return applyInput(context, transaction, locked, input);
}
