import type { Actor } from '../schemas/events';
import { Transition } from './transition';

export function eraseUser(transition: Transition, userId: string): void {
  const { commands, learnMode, sensorTest, lastModeChange } = transition.state;
  const eraseActor = <Value extends { actor: Actor | null }>(value: Value): Value =>
    value.actor?.userId === userId ? { ...value, actor: null } : value;

  transition.updateState({
    commands: commands.map(eraseActor),
    learnMode: learnMode && eraseActor(learnMode),
    sensorTest: sensorTest && eraseActor(sensorTest),
    lastModeChange:
      lastModeChange?.actorUserId === userId
        ? { ...lastModeChange, actorUserId: null, actorName: null }
        : lastModeChange,
  });
}
