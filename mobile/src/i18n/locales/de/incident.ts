import type { Translation } from '@vakta/core';
import type { incident as source } from '../en/incident';

export const incident: Translation<typeof source> = {};
