import type { AppRuntime } from '../../appRuntime';

export function startPush(_runtime: AppRuntime): void {}
