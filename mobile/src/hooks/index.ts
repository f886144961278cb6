export { useAppDispatch, useAppSelector } from './useAppStore';
export { useCommand } from './useCommand';
export { useDataAgeLabel } from './useDataAgeLabel';
export { useFormatters, useLanguage } from './useFormatters';
export { useLiveRefetch } from './useLiveRefetch';
export { useParameterForm } from './useParameterForm';
export { usePatchForm } from './usePatchForm';
export { useRetryTimer } from './useRetryTimer';
export { RuntimeContext, useRuntime, useServices } from './useRuntime';
export { useSchemaForm } from './useSchemaForm';
export { useCountdown, useServerNow } from './useServerTime';
export {
  SystemStatusContext,
  useCanConfigurePanel,
  useConnection,
  usePermission,
  useSystemStatus,
} from './useSystemStatus';
export { useToast } from './useToast';
