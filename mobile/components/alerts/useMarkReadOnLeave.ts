import type { AlertEvent } from '@tinwire/protocol';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useMarkAlertsRead } from '../../lib/api/alerts';

/** The unread marks stay while the user looks at `alerts`, and go when they leave the screen. */
export function useMarkReadOnLeave(alerts: AlertEvent[]): void {
  const isFocused = useIsFocused();
  const markRead = useMarkAlertsRead();

  const markShownAlerts = useEffectEvent(() => {
    const alertIds = alerts.filter(({ read }) => !read).map(({ id }) => id);
    if (alertIds.length > 0) markRead.mutate({ alertIds });
  });

  useEffect(() => (isFocused ? () => markShownAlerts() : undefined), [isFocused]);
}
