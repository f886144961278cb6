import type { Translation } from '@vakta/core';
import type { reminders as source } from '../en/reminders';

export const reminders: Translation<typeof source> = {};
