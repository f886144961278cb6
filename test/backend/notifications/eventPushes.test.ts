import { ROLES } from '@vakta/core';
import { expect, test } from 'vitest';
import { createIncidentScenario } from '../../support/scenarios/incidentScenario';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const OTHER_ROLES = ['owner', 'arm', 'viewer'];
const SCHEDULE = { scheduleName: 'Closing', mode: 'away', time: '18:00' };

// Erik, the admin, is the actor where `hasActor` is set.
test.each([
  {
    title: 'arming goes quietly to the other members',
    draft: { code: 'armed', params: { mode: 'away', source: 'app', bypassedDeviceNames: [] } },
    hasActor: true,
    expected: {
      roles: OTHER_ROLES,
      type: 'activity',
      channel: 'activity',
      text: 'Armed away by Erik.',
    },
  },
  {
    title: 'a settings change goes quietly to the other members',
    draft: {
      code: 'settings_changed',
      params: { changes: [{ field: 'entryDelaySec', oldValue: 30, newValue: 45 }] },
    },
    hasActor: true,
    expected: {
      roles: OTHER_ROLES,
      type: 'activity',
      channel: 'activity',
      text: 'Erik changed the settings. Entry delay',
    },
  },
  {
    title: 'a disarm learned from a status warns everyone',
    draft: { code: 'disarmed', params: { source: 'panel' } },
    expected: { roles: ROLES, type: 'activity', channel: 'warning', text: 'not known by whom' },
  },
  {
    title: 'a power cut warns everyone',
    draft: { code: 'fault_started', params: { fault: 'mains_loss', value: null } },
    expected: { roles: ROLES, type: 'fault', channel: 'warning', text: 'The power is out' },
  },
  {
    title: 'a disarmed panel going offline is quiet',
    draft: { code: 'fault_started', params: { fault: 'panel_offline', value: null } },
    expected: { roles: ROLES, type: 'fault', channel: 'activity', text: 'offline' },
  },
  {
    title: 'an armed panel going offline is a warning',
    draft: { code: 'fault_started', params: { fault: 'panel_offline', value: null } },
    armMode: 'away',
    expected: { roles: ROLES, type: 'fault', channel: 'warning', text: 'offline' },
  },
  {
    title: 'a recovery is announced quietly',
    draft: { code: 'fault_cleared', params: { fault: 'panel_offline', value: null } },
    expected: { roles: ROLES, type: 'fault', channel: 'activity', text: 'online again' },
  },
  {
    title: 'a failed schedule tells the members who can arm why',
    draft: {
      code: 'schedule_failed',
      params: { ...SCHEDULE, reason: 'arm_blocked', deviceNames: ['Patio door'] },
    },
    expected: {
      roles: ['owner', 'admin', 'arm'],
      type: 'fault',
      channel: 'warning',
      text: 'Patio door',
    },
  },
  {
    title: 'an arm command that timed out warns its actor',
    draft: { code: 'command_timeout', params: { action: 'arm' } },
    hasActor: true,
    expected: { roles: ['admin'], type: 'fault', channel: 'warning', text: 'did not confirm' },
  },
  {
    title: 'a declined invitation goes only to those who manage members',
    draft: { code: 'invitation_declined', params: { memberName: '+46701740605', role: 'arm' } },
    expected: {
      roles: ['owner', 'admin'],
      type: 'activity',
      channel: 'activity',
      text: 'declined',
    },
  },
  {
    title: 'a save that changed nothing goes to nobody',
    draft: { code: 'settings_changed', params: { changes: [] } },
    expected: { roles: [] },
  },
])('$title', async ({ draft, hasActor, armMode = 'disarmed', expected }) => {
  const site = await createIncidentScenario(server);
  await server.context.pool.query('UPDATE systems SET arm_mode = $2 WHERE id = $1', [
    site.systemId,
    armMode,
  ]);
  await site.recordEvents({ ...draft, actor: hasActor ? site.members.admin : null });
  await server.waitUntilIdle();

  expect(ROLES.filter((role) => site.getPushes(role).length > 0)).toEqual(expected.roles);
  for (const role of expected.roles) {
    expect(site.getPushes(role)).toMatchObject([
      {
        text: expect.stringContaining(expected.text),
        pushChannel: expected.channel,
        data: { type: expected.type, systemId: site.systemId },
      },
    ]);
  }
  expect(site.getContactSequence()).toEqual([]);
});
