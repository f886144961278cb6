import { parseInput, scheduleSchema, skipScheduleSchema, updateScheduleSchema } from '@vakta/core';
import { Router } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { listSchedules } from '../../models/systems/schedules';
import {
  createSchedule,
  removeSchedule,
  resumeNextRun,
  skipNextRun,
  updateSchedule,
} from '../../services/schedules/manageSchedules';
import { toSchedule } from '../../services/schedules/scheduleRecords';
import { getIdParameter } from '../pathParameters';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

const SCHEDULES_PATH = `${SYSTEM_PATH}/schedules`;
const SCHEDULE_PATH = `${SCHEDULES_PATH}/:scheduleId`;

export const createScheduleRouter: RouterFactory = (context) =>
  Router()
    .get(SCHEDULES_PATH, async (request, response) => {
      const { systemId } = await requirePermission(context, request, 'view');
      response.json({ items: (await listSchedules(context.pool, systemId)).map(toSchedule) });
    })
    .post(SCHEDULES_PATH, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageSchedules');
      const input = parseInput(scheduleSchema, request.body);
      response.json(await createSchedule(context, requester, input));
    })
    .patch(SCHEDULE_PATH, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageSchedules');
      const scheduleId = getIdParameter(request, 'scheduleId');
      const input = parseInput(updateScheduleSchema, request.body);
      response.json(await updateSchedule(context, requester, scheduleId, input));
    })
    .delete(SCHEDULE_PATH, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageSchedules');
      await removeSchedule(context, requester, getIdParameter(request, 'scheduleId'));
      response.status(204).end();
    })
    .put(`${SCHEDULE_PATH}/skip`, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageSchedules');
      const scheduleId = getIdParameter(request, 'scheduleId');
      const { runAt } = parseInput(skipScheduleSchema, request.body);
      response.json(await skipNextRun(context, requester, scheduleId, runAt));
    })
    .delete(`${SCHEDULE_PATH}/skip`, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageSchedules');
      response.json(await resumeNextRun(context, requester, getIdParameter(request, 'scheduleId')));
    });
