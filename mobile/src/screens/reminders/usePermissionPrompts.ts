import { useState } from 'react';
import { useAppDispatch, useServices } from '../../hooks';
import { hasLocationPermission } from '../../platform/location/locationService';
import type { PhoneAccess } from '../../store/slices/remindersSlice';
import { refreshPhoneAccess } from '../../tasks/reminders/phoneAccess';

type PermissionPrompt = 'foreground' | 'always' | 'notifications';

/** The first missing permission for which the operating system still shows a prompt. */
export function findNextPrompt(access: PhoneAccess): PermissionPrompt | null {
  if (access.permission !== 'always' && access.canAskAgain) {
    return hasLocationPermission(access) ? 'always' : 'foreground';
  }
  return access.notificationPermission === 'undetermined' ? 'notifications' : null;
}

/** Steps through the permissions that reminders need, with an explanation before each prompt. */
export function usePermissionPrompts() {
  const dispatch = useAppDispatch();
  const { location, push, crashReporter } = useServices();
  const [prompt, setPrompt] = useState<PermissionPrompt>('foreground');
  const [isVisible, setIsVisible] = useState(false);

  /** Resolves with false if no prompt is left, or the user has just refused `answeredPrompt`. */
  async function showNextPrompt(answeredPrompt?: PermissionPrompt): Promise<boolean> {
    const nextPrompt = findNextPrompt(await dispatch(refreshPhoneAccess()));
    const hasPrompt = nextPrompt !== null && nextPrompt !== answeredPrompt;
    if (hasPrompt) setPrompt(nextPrompt);
    setIsVisible(hasPrompt);
    return hasPrompt;
  }

  return {
    prompt,
    isVisible,
    startPrompts: () => showNextPrompt(),
    cancelPrompts: () => setIsVisible(false),
    async requestPermission(): Promise<void> {
      const request =
        prompt === 'notifications' ? push.requestPermission() : location.requestPermission(prompt);
      await request.catch(crashReporter.reportError);
      await showNextPrompt(prompt);
    },
  };
}
