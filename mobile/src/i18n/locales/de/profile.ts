import type { Translation } from '@vakta/core';
import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {};
