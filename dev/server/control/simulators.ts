import {
  ARM_MODES,
  createEnumField,
  createIntegerField,
  createNumberField,
  MAX_SIGNAL_LEVEL,
  normalizeSerial,
  parseInput,
  VaktaError,
} from '@vakta/core';
import { Router } from 'express';
import { boolean, object, string, type AnySchema, type InferType } from 'yup';
import type { SimulatedSite } from '../../controlApi';
import type { DevContext } from '../devContext';
import { PanelSimulator } from '../panels/panelSimulator';

const emptySchema = object();
const zoneSchema = object({ zone: string().required() });
const readingsSchema = object({
  /** Absent for the panel's own readings. */
  zone: string(),
  battery: createIntegerField({ min: 0, max: 100 }).nullable(),
  signal: createIntegerField({ min: 0, max: MAX_SIGNAL_LEVEL }).nullable(),
  tempC: createNumberField({ min: -40, max: 80 }).nullable(),
  mains: boolean().nullable(),
});

export function createSimulatorRouter({ simulators, context, waitUntilIdle }: DevContext): Router {
  const router = Router();

  function addAction<Schema extends AnySchema>(
    name: string,
    schema: Schema,
    runAction: (simulator: PanelSimulator, input: InferType<Schema>) => unknown,
  ) {
    router.post(`/simulators/:serial/${name}`, async (request, response) => {
      const serial = String(request.params.serial);
      const simulator = simulators.get(normalizeSerial(serial) ?? serial);
      if (!(simulator instanceof PanelSimulator)) {
        throw new VaktaError('not_found', `no simulator runs as serial ${serial}`);
      }
      await runAction(simulator, parseInput(schema, request.body));
      await waitUntilIdle();
      response.json(simulator.getState());
    });
  }

  addAction('trigger', zoneSchema, (simulator, { zone }) => simulator.triggerZone(zone));
  addAction('restore', zoneSchema, (simulator, { zone }) => simulator.restoreZone(zone));
  addAction('tamper', zoneSchema, (simulator, { zone }) => simulator.tamperZone(zone));
  addAction(
    'remote',
    zoneSchema.shape({ mode: createEnumField(ARM_MODES).required() }),
    (simulator, { zone, mode }) => simulator.pressRemote(zone, mode),
  );
  addAction(
    'missing',
    zoneSchema.shape({ isMissing: boolean().default(true) }),
    (simulator, { zone, isMissing }) => simulator.setZoneMissing(zone, isMissing),
  );
  addAction('readings', readingsSchema, (simulator, { zone, ...readings }) =>
    zone ? simulator.setZoneReadings(zone, readings) : simulator.setReadings(readings),
  );
  addAction(
    'ignore-commands',
    object({ isIgnoring: boolean().default(true) }),
    (simulator, { isIgnoring }) => simulator.setIgnoringCommands(isIgnoring),
  );
  addAction('pair', emptySchema, (simulator) => simulator.pairSensor());
  addAction('disconnect', emptySchema, (simulator) => simulator.disconnect());
  addAction('connect', emptySchema, (simulator) => simulator.connect());

  return router.get('/simulators', async (_request, response) => {
    const panels = [...simulators.values()].filter(
      (simulator) => simulator instanceof PanelSimulator,
    );
    const { rows: systems } = await context.pool.query<
      SimulatedSite['system'] & { serial: string }
    >(
      `SELECT panel_serial AS serial, id, name, home_lat AS "homeLat", home_lng AS "homeLng",
         (SELECT coalesce(json_object_agg(zone, name), '{}') FROM devices
          WHERE system_id = systems.id AND zone IS NOT NULL) AS "nameByZone"
       FROM systems WHERE panel_serial = ANY ($1)`,
      [panels.map((panel) => panel.serial)],
    );
    const items: SimulatedSite[] = panels.map((panel) => ({
      ...panel.getState(),
      system: systems.find((system) => system.serial === panel.serial) ?? null,
    }));
    response.json({ items });
  });
}
