import type { Translation } from '@vakta/core';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {};
