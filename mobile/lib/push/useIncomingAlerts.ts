import { useQueryClient } from '@tanstack/react-query';
import { formatAlert } from '@tinwire/reference';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { ALERTS_KEY } from '../api/alerts';
import { useDevices } from '../api/devices';
import { getLocale } from '../i18n/locale';
import { useServices } from '../services/services';
import { useSocketEvent } from '../socket/useSocketEvent';
import { showToast } from '../stores/toast';

/** Announces an alert while the app is open, and opens the board of a tapped push. */
export function useIncomingAlerts(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { data: devices } = useDevices();
  const isOnStartScreen = usePathname() === '/';

  useSocketEvent('alert', ({ deviceId, alert }) => {
    void queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
    const device = devices?.find(({ id }) => id === deviceId);
    if (!device || device.alertsMuted) return;
    const { title } = formatAlert(alert, getLocale());
    showToast(`${device.name} · ${title}`, alert.kind === 'online' ? 'success' : 'error');
  });

  // A deleted device takes its alerts with it.
  useSocketEvent('changed', ({ resource }) => {
    if (resource === 'device') void queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
  });

  useEffect(() => {
    // The start screen's redirect could replace the screen that the launching push opens.
    if (isOnStartScreen) return;
    return pushGateway.onReceive(({ deviceId, wasTapped }) => {
      void queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
      if (wasTapped) router.navigate(`/devices/${deviceId}`);
    });
  }, [isOnStartScreen, pushGateway, queryClient]);
}
