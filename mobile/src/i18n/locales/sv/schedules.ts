import type { Translation } from '@vakta/core';
import type { schedules as source } from '../en/schedules';

export const schedules: Translation<typeof source> = {};
