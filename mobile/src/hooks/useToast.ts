import { useMemo } from 'react';
import { toApiError } from '../api/apiError';
import { toastShown } from '../store/slices/toastSlice';
import type { Tone } from '../theme';
import { useAppDispatch } from './useAppStore';

export function useToast() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      showToast(message: string, tone: Tone = 'success'): void {
        dispatch(toastShown({ message, tone }));
      },
      showError(error: unknown): void {
        dispatch(toastShown({ error: toApiError(error) }));
      },
    }),
    [dispatch],
  );
}
