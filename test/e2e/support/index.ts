export { expect } from '@playwright/test';
export * from './emergencyButton';
export { test, WEB_DIRECTORY } from './fixtures';
export * from './formActions';
export * from './notifications';
export * from './pageActions';
