import { randomUUID } from 'node:crypto';
import { transitionAlarmState, type AlarmEffect, type AlarmInput } from '@vakta/core';
import type { DatabaseContext } from '../../context';
import type { Transaction } from '../../db/transaction';
import {
  lockAlarmState,
  updateAlarmState,
  type LockedAlarmState,
} from '../../models/systems/alarmStates';
import { createSystemNotFoundError } from '../systems/getSystem';
import { applyEffect } from './applyEffect';

interface AppliedChange extends LockedAlarmState {
  effects: AlarmEffect[];
  /** The time from which the transition computed its deadlines. */
  now: Date;
}

/** Locks the system and loads its state. Throws `not_found` for a deleted system. */
export async function requireLockedState(
  { clock }: DatabaseContext,
  transaction: Transaction,
  systemId: string,
): Promise<LockedAlarmState> {
  const locked = await lockAlarmState(transaction, 'id', systemId, new Date(clock.now()));
  if (!locked) throw createSystemNotFoundError(systemId);
  return locked;
}

/** Runs the state machine and stores its result. A refusal throws before any write. */
export async function applyInput(
  { clock }: DatabaseContext,
  transaction: Transaction,
  { system, state: previousState }: LockedAlarmState,
  input: AlarmInput,
): Promise<AppliedChange> {
  const now = new Date(clock.now());
  const { state, effects } = transitionAlarmState(previousState, input, now.getTime(), randomUUID);

  const storeEffect = (effect: AlarmEffect) => applyEffect(transaction, system, state, effect, now);
  // No other effect depends on a device update, so those share the state's round trip.
  const isDeviceUpdate = ({ type }: AlarmEffect) => type === 'update_device';

  async function storeOrderedEffects(): Promise<void> {
    for (const effect of effects) if (!isDeviceUpdate(effect)) await storeEffect(effect);
  }

  await Promise.all([
    state !== previousState && updateAlarmState(transaction, system.id, state),
    ...effects.filter(isDeviceUpdate).map(storeEffect),
    storeOrderedEffects(),
  ]);
  return { system, state, effects, now };
}

/** The write path of alarm state: locks the system, applies `input` and stores the effects. */
export async function applySystemChange(
  context: DatabaseContext,
  transaction: Transaction,
  systemId: string,
  input: AlarmInput,
): Promise<AppliedChange> {
  const locked = await requireLockedState(context, transaction, systemId);
  return applyInput(context, transaction, locked, input);
}
