import type { Translation } from '@vakta/core';
import type { history as source } from '../en/history';

export const history: Translation<typeof source> = {};
