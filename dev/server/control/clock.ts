import { createNumberField, parseInput } from '@vakta/core';
import { Router } from 'express';
import { boolean, object } from 'yup';
import type { DevContext } from '../devContext';

const advanceSchema = object({
  seconds: createNumberField({ min: 0, max: 366 * 24 * 3600 }).required(),
  /** Moves in one step, so that simulators send no heartbeats in between. */
  isSingleStep: boolean().default(false),
});

export function createClockRouter({ clock, advanceClock, waitUntilIdle }: DevContext): Router {
  return Router().post('/clock/advance', async (request, response) => {
    const { seconds, isSingleStep } = parseInput(advanceSchema, request.body);
    if (isSingleStep) {
      clock.jumpByDuration(seconds * 1000);
      await waitUntilIdle();
    } else {
      await advanceClock(seconds);
    }
    response.json({ serverTime: new Date(clock.now()) });
  });
}
