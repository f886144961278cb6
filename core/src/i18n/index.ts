export type { Translation } from './translation';
