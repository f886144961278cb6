import type { Translation } from '@vakta/core';
import type { push as source } from '../en/push';

export const push: Translation<typeof source> = {};
