import type { Translation } from '@vakta/core';
import type { members as source } from '../en/members';

export const members: Translation<typeof source> = {};
