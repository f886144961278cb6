import { CAMERA_SUPERVISION_JOB, superviseCamera } from '../../services/cameras/supervision';
import { defineJobHandler, type JobHandler } from '../jobHandler';

export const cameraJobHandlers: JobHandler[] = [
  defineJobHandler({ type: CAMERA_SUPERVISION_JOB, concurrency: 2, runJob: superviseCamera }),
];
