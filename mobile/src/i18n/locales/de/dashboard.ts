import type { Translation } from '@vakta/core';
import type { dashboard as source } from '../en/dashboard';

export const dashboard: Translation<typeof source> = {};
