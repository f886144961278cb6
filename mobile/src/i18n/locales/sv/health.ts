import type { Translation } from '@vakta/core';
import type { health as source } from '../en/health';

export const health: Translation<typeof source> = {};
