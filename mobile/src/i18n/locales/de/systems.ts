import type { Translation } from '@vakta/core';
import type { systems as source } from '../en/systems';

export const systems: Translation<typeof source> = {};
