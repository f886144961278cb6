import { useAppDispatch, useAppSelector } from './useAppStore';
import { useCommand } from './useCommand';
import { useDataAgeLabel } from './useDataAgeLabel';
import { useFormatters, useLanguage } from './useFormatters';
import { useLiveRefetch } from './useLiveRefetch';
import { useParameterForm } from './useParameterForm';
import { usePatchForm } from './usePatchForm';
import { useRetryTimer } from './useRetryTimer';
import { RuntimeContext, useRuntime, useServices } from './useRuntime';
import { useSchemaForm } from './useSchemaForm';
import { useCountdown, useServerNow } from './useServerTime';
import {
  SystemStatusContext,
  useCanConfigurePanel,
  useConnection,
  usePermission,
  useSystemStatus,
} from './useSystemStatus';
import { useToast } from './useToast';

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
