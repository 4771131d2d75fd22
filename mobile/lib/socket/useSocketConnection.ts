import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useClient } from '../api/client';
import { useConnectionStore } from '../stores/connection';

/** Keeps the socket open while the phone has a network, and probes it on return to the foreground. */
export function useSocketConnection(): void {
  const { socket } = useClient();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);

  useEffect(() => {
    if (!hasNetwork) {
      return;
    }
    const unsubscribe = socket.subscribeToStatus((status) =>
      useConnectionStore.setState({ isServerReachable: status !== 'disconnected' }),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        socket.checkConnection();
      }
    });
    socket.start();
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      socket.stop();
      useConnectionStore.setState({ isServerReachable: true });
    };
  }, [socket, hasNetwork]);
}
