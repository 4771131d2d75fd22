import { create } from 'zustand';

/** `expired` means that the server rejected the refresh token. */
type SignOutReason = 'requested' | 'expired';

interface SessionState {
  isSignedIn: boolean;
  /** False for a session that was restored at launch. */
  isNewSession: boolean;
  signOutReason: SignOutReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isSignedIn: false,
  isNewSession: false,
  signOutReason: null,
}));

export function startSession({ isNewSession }: Pick<SessionState, 'isNewSession'>): void {
  useSessionStore.setState({ isSignedIn: true, isNewSession, signOutReason: null });
}

export function endSession(signOutReason: SignOutReason): void {
  if (useSessionStore.getState().isSignedIn) {
    useSessionStore.setState({ isSignedIn: false, signOutReason });
  }
}

/** For stores that hold the user's data. Returns the function that unsubscribes. */
export function subscribeToSignOut(listener: (reason: SignOutReason) => void): () => void {
  return useSessionStore.subscribe(({ signOutReason }) => {
    if (signOutReason) {
      listener(signOutReason);
    }
  });
}
