import type { AppRuntime } from '../../appRuntime';

export function startReminders(_runtime: AppRuntime): void {}
