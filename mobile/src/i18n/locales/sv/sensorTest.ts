import type { Translation } from '@vakta/core';
import type { sensorTest as source } from '../en/sensorTest';

export const sensorTest: Translation<typeof source> = {};
