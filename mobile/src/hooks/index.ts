export { useAppDispatch, useAppSelector } from './useAppStore';
export { useCommand } from './useCommand';
export { useDataAgeLabel } from './useDataAgeLabel';
export { useFormatters, useLanguage } from './useFormatters';
export { useRuntime, useServices } from './useRuntime';
export { useSchemaForm } from './useSchemaForm';
export { useCountdown, useServerNow } from './useServerTime';
export { useConnection, usePermission, useSystemStatus } from './useSystemStatus';
export { useToast } from './useToast';
