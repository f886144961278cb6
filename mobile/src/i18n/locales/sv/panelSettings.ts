import type { Translation } from '@vakta/core';
import type { panelSettings as source } from '../en/panelSettings';

export const panelSettings: Translation<typeof source> = {};
