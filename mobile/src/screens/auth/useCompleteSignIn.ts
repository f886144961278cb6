import type { Language, SessionResponse } from '@vakta/core';
import { useUpdateUserMutation } from '../../api/accountsApi';
import { useAppDispatch } from '../../hooks';
import { startSession } from '../../store/sessionThunks';
import { userUpdated } from '../../store/slices/sessionSlice';

/** Starts a session. A language that was selected before sign-in replaces the account's. */
export function useCompleteSignIn(selectedLanguage: Language | undefined) {
  const dispatch = useAppDispatch();
  const [updateUser] = useUpdateUserMutation();
  return async (session: SessionResponse): Promise<void> => {
    await dispatch(startSession(session));
    if (!selectedLanguage || selectedLanguage === session.user.language) return;
    const { data: user } = await updateUser({ language: selectedLanguage });
    if (user) dispatch(userUpdated(user));
  };
}
