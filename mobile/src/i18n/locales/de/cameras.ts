import type { Translation } from '@vakta/core';
import type { cameras as source } from '../en/cameras';

export const cameras: Translation<typeof source> = {};
