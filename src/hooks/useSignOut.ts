import { useIsOffline } from './useIsOffline';
import { useLogOutMutation } from '../api/generated';
import { useAppDispatch } from '../redux/hooks';
import { sessionEnded } from '../redux/sessionSlice';

/** Revokes the session if the server is reachable, and always removes it from the device. */
export function useSignOut(): { signOut: () => Promise<void>; isSigningOut: boolean } {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [logOut, { isLoading }] = useLogOutMutation();

  async function signOut(): Promise<void> {
    if (!isOffline) {
      await logOut();
    }
    dispatch(sessionEnded({ hasExpired: false }));
  }

  return { signOut, isSigningOut: isLoading };
}
