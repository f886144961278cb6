import type { Translation } from '@vakta/core';
import type { emergency as source } from '../en/emergency';

export const emergency: Translation<typeof source> = {};
