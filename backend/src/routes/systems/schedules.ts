import { parseInput, scheduleSchema, skipScheduleSchema, updateScheduleSchema } from '@vakta/core';
import { Router, type Request } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { listSchedules } from '../../models/schedules';
import {
  createSchedule,
  removeSchedule,
  resumeNextRun,
  skipNextRun,
  updateSchedule,
  type ScheduleScope,
} from '../../services/schedules/manageSchedules';
import { toSchedule } from '../../services/schedules/scheduleRecords';
import { runWithSystemLock } from '../../services/systemTransaction';
import { getIdParameter } from '../pathParameters';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

const SCHEDULES_PATH = `${SYSTEM_PATH}/schedules`;
const SCHEDULE_PATH = `${SCHEDULES_PATH}/:scheduleId`;

const getScheduleId = (request: Request) => getIdParameter(request, 'scheduleId');

export const createScheduleRouter: RouterFactory = (context) => {
  async function runAuthorizedChange<Result>(
    request: Request,
    operation: (scope: ScheduleScope) => Promise<Result>,
  ): Promise<Result> {
    const { systemId, userId, name } = await requirePermission(context, request, 'manageSchedules');
    return runWithSystemLock(context, systemId, (scope) =>
      operation({ ...scope, actor: { userId, name } }),
    );
  }

  return Router()
    .get(SCHEDULES_PATH, async (request, response) => {
      const { systemId } = await requirePermission(context, request, 'view');
      response.json({ items: (await listSchedules(context.pool, systemId)).map(toSchedule) });
    })
    .post(SCHEDULES_PATH, async (request, response) => {
      response.json(
        await runAuthorizedChange(request, (scope) =>
          createSchedule(scope, parseInput(scheduleSchema, request.body)),
        ),
      );
    })
    .patch(SCHEDULE_PATH, async (request, response) => {
      response.json(
        await runAuthorizedChange(request, (scope) =>
          updateSchedule(
            scope,
            getScheduleId(request),
            parseInput(updateScheduleSchema, request.body),
          ),
        ),
      );
    })
    .delete(SCHEDULE_PATH, async (request, response) => {
      await runAuthorizedChange(request, (scope) => removeSchedule(scope, getScheduleId(request)));
      response.status(204).end();
    })
    .put(`${SCHEDULE_PATH}/skip`, async (request, response) => {
      response.json(
        await runAuthorizedChange(request, (scope) => {
          const { runAt } = parseInput(skipScheduleSchema, request.body);
          return skipNextRun(scope, getScheduleId(request), runAt);
        }),
      );
    })
    .delete(`${SCHEDULE_PATH}/skip`, async (request, response) => {
      response.json(
        await runAuthorizedChange(request, (scope) => resumeNextRun(scope, getScheduleId(request))),
      );
    });
};
