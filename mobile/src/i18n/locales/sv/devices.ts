import type { Translation } from '@vakta/core';
import type { devices as source } from '../en/devices';

export const devices: Translation<typeof source> = {};
