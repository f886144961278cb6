import { commitCommand } from '@vakta/backend/services/alarm/issueCommand';
import { SITE_TYPES, type CommandRequest, type Role } from '@vakta/core';
import { TEST_LOGINS } from '../testLogins';
import type { DevContext } from './devContext';
import type { PanelSimulator } from './panels/panelSimulator';
import { createScenario } from './scenarios/createScenario';
import { createScenarioUser, type ScenarioUser } from './scenarios/members';
import { seedReadings } from './seedReadings';

const SEED_COMMANDS: [role: Role, request: CommandRequest, ageMinutes: number][] = [
  ['owner', { action: 'arm', payload: { mode: 'home' } }, 487],
  ['arm', { action: 'disarm', payload: {} }, 78],
  ['admin', { action: 'arm', payload: { mode: 'away' } }, 517],
  ['owner', { action: 'disarm', payload: {} }, 0],
];

/** Runs a real command, then moves all of the system's events `ageMinutes` minutes into the past. */
async function seedCommand(
  devContext: DevContext,
  systemId: string,
  user: ScenarioUser,
  request: CommandRequest,
  ageMinutes: number,
): Promise<void> {
  const { context } = devContext;
  const actor = { userId: user.userId, name: user.name };
  await commitCommand(context, { systemId, request, actor });
  await devContext.waitUntilIdle();
  await context.pool.query(
    'UPDATE events SET created_at = created_at - make_interval(mins => $2) WHERE system_id = $1',
    [systemId, ageMinutes],
  );
}

/** Gives an empty database a house and a shop, which share one login per role. */
export async function seedDatabase(devContext: DevContext): Promise<void> {
  const { context, simulators, fakeGateways } = devContext;
  const { rowCount } = await context.pool.query('SELECT FROM users LIMIT 1');
  if (rowCount) return;

  const users = await Promise.all(
    Object.values(TEST_LOGINS).map((login) => createScenarioUser(context, login, 'en')),
  );
  for (const siteType of SITE_TYPES) {
    const { systemId, panel, members } = await createScenario(
      devContext,
      { siteType, hasCamera: true, exitDelaySec: 10, entryDelaySec: 15 },
      users,
    );
    const simulator = simulators.get(panel.serial) as PanelSimulator;
    await seedReadings(context, systemId, simulator.getState().readings);
    for (const [role, request, ageMinutes] of SEED_COMMANDS) {
      await seedCommand(devContext, systemId, members[role], request, ageMinutes);
    }
  }
  fakeGateways.messages.length = 0;
}
