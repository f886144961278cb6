import type { RouterFactory } from '../routerFactory';
import { createHealthRouter } from './health';
import { createSmsReportRouter } from './smsReports';

export const operationRouters: RouterFactory[] = [createHealthRouter, createSmsReportRouter];
