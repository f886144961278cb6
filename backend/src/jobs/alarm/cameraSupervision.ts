import { CAMERA_SUPERVISION_JOB, superviseCamera } from '../../services/cameras/supervision';
import { defineJobHandler } from '../jobHandler';

export const cameraSupervisionHandler = defineJobHandler({
  type: CAMERA_SUPERVISION_JOB,
  concurrency: 2,
  runJob: superviseCamera,
});
