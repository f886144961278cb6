import { createContext, use } from 'react';
import type { AppRuntime } from '../appRuntime';
import type { PlatformServices } from '../platform/platformServices';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): PlatformServices {
  return useRuntime().services;
}
