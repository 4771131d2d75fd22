import { useClient } from '../api/client';
import { endSession } from './session';

/** The returned function revokes the tokens and clears all cached data. It works offline. */
export function useSignOut(): () => Promise<void> {
  const { auth, socket } = useClient();
  return async function signOut() {
    // Revocation closes the socket, which would otherwise report the session as expired.
    socket.stop();
    await auth.signOut();
    endSession('requested');
  };
}
