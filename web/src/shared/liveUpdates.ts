import { create } from 'zustand';
import { client, queryClient } from './client';
import { DEVICES_QUERY_KEY } from './devices';

/** False while the server cannot be reached. */
export const useIsOnline = create<boolean>(() => true);

export function startLiveUpdates(): void {
  const { socket } = client;
  const refetchDevices = () => void queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });

  socket.subscribeToStatus((status) => useIsOnline.setState(status !== 'disconnected'));
  // Events are not replayed, so each new connection reads everything again.
  socket.subscribe('auth_ack', () => void queryClient.invalidateQueries());
  socket.subscribe('status', refetchDevices);
  socket.subscribe('deploy', refetchDevices);
  socket.subscribe('changed', ({ resource }) => {
    if (resource === 'device') refetchDevices();
  });
  addEventListener('online', () => socket.checkConnection());
  addEventListener('offline', () => socket.checkConnection());
  socket.start();
}
