import { provisionPanel } from '@vakta/backend/services/panels/provisionPanel';
import {
  CONTACT_CHANNELS,
  createEnumField,
  createIntegerField,
  createTextField,
  DEFAULT_DEVICE_PARAMS,
  ENTRY_DELAY_SEC,
  EXIT_DELAY_SEC,
  HOME_RADIUS_M,
  LANGUAGES,
  parseInput,
  ROLES,
  SIREN_SEC,
  SITE_TYPES,
  type Role,
} from '@vakta/core';
import { boolean, object, type InferType } from 'yup';
import { addScenarioCamera } from '../cameras/cameraSetup';
import type { DevContext } from '../devContext';
import { addSimulatedPanel } from '../panels/panelSetup';
import { insertRow } from './insertRow';
import { createScenarioUser, generateLogin, generatePhone, type ScenarioUser } from './members';
import { SITE_FIXTURES, type SensorFixture } from './sites';

const scenarioSchema = object({
  siteType: createEnumField(SITE_TYPES).default('home'),
  name: createTextField(),
  language: createEnumField(LANGUAGES).default('en'),
  entryDelaySec: createIntegerField(ENTRY_DELAY_SEC).default(ENTRY_DELAY_SEC.default),
  exitDelaySec: createIntegerField(EXIT_DELAY_SEC).default(EXIT_DELAY_SEC.default),
  startSimulator: boolean().default(true),
  hasCamera: boolean().default(false),
});

type ScenarioOptions = Partial<InferType<typeof scenarioSchema>>;

/** Creates a system with a panel, sensors, two alarm contacts, and one session per role. */
export async function createScenario(
  devContext: DevContext,
  input: ScenarioOptions = {},
  existingUsers: ScenarioUser[] = [],
) {
  const options = parseInput(scenarioSchema, input);
  const { pool, clock } = devContext.context;
  const site = SITE_FIXTURES[options.siteType];
  const name = options.name ?? site.name;
  const createdAt = new Date(clock.now());

  const users = await Promise.all(
    ROLES.map(
      async (role) =>
        existingUsers.find((user) => user.role === role) ??
        createScenarioUser(devContext.context, generateLogin(role), options.language),
    ),
  );
  const panel = await provisionPanel(devContext.context);
  const systemId = await insertRow(pool, 'systems', {
    owner_id: users.find((user) => user.role === 'owner')?.userId,
    name,
    site_type: options.siteType,
    time_zone: 'Europe/Stockholm',
    language: options.language,
    panel_serial: panel.serial,
    entry_delay_sec: options.entryDelaySec,
    exit_delay_sec: options.exitDelaySec,
    siren_sec: SIREN_SEC.default,
    siren_volume: 'high',
    home_lat: site.homeLat,
    home_lng: site.homeLng,
    home_radius_m: HOME_RADIUS_M.default,
    created_at: createdAt,
  });

  const members = {} as Record<Role, ScenarioUser & { membershipId: string }>;
  for (const user of users) {
    const membershipId = await insertRow(pool, 'memberships', {
      system_id: systemId,
      user_id: user.userId,
      role: user.role,
      status: 'active',
      invite_target: user.email,
      created_at: createdAt,
    });
    members[user.role] = { ...user, membershipId };
  }

  const devices: Record<string, SensorFixture & { id: string }> = {};
  for (const [key, sensor] of Object.entries(site.sensors)) {
    const id = await insertRow(pool, 'devices', {
      system_id: systemId,
      kind: sensor.kind,
      zone: sensor.zone,
      name: sensor.name,
      room: sensor.room,
      params: { ...DEFAULT_DEVICE_PARAMS[sensor.kind], ...sensor.params },
      added_at: createdAt,
    });
    devices[key] = { ...sensor, id };
  }

  const contacts = await Promise.all(
    ['Security company', 'Neighbour'].map(async (label, index) => {
      const contact = { label, phone: generatePhone(), channels: CONTACT_CHANNELS };
      return {
        ...contact,
        id: await insertRow(pool, 'alarm_contacts', {
          ...contact,
          system_id: systemId,
          order_index: index,
        }),
      };
    }),
  );

  const camera = options.hasCamera
    ? await addScenarioCamera(devContext, systemId, site.camera)
    : null;
  if (options.startSimulator) {
    const zoneReadings = Object.fromEntries(
      Object.values(site.sensors).map((sensor) => [sensor.zone, sensor]),
    );
    await addSimulatedPanel(devContext, { ...panel, zoneReadings });
  }

  return { systemId, name, panel, members, devices, contacts, camera };
}
