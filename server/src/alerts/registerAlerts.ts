import { endpoints } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { startDeviceRateLimiter } from '../gateway/deviceRateLimiter';
import { ALERT_RATE_LIMIT, STORED_ALERT_COUNT } from '../limits';
import type { AlertRecorder } from './alertRecorder';
import { registerConnectionAlerts } from './connectionAlerts';
import { deleteOldAlerts, listAlerts, listAlertSummaries, markAlertsRead } from './queries';

export function registerAlerts(context: ServerContext, alerts: AlertRecorder): void {
  const { api, database, gateway, jobs } = context;
  const admitAlert = startDeviceRateLimiter(context, ALERT_RATE_LIMIT, 'alert-rate-exceeded');

  gateway.onFrame('alert', async (frame, connection) => {
    if (admitAlert(connection)) await alerts.recordAlert(connection, frame);
    connection.acknowledgeFrame(frame.sequenceNumber);
  });

  registerConnectionAlerts(context, alerts);
  jobs.schedule('delete-old-alerts', '22 * * * *', () =>
    deleteOldAlerts(database, STORED_ALERT_COUNT),
  );

  api.register(endpoints.listAlerts, ({ userId, query }) => listAlerts(database, userId, query));

  api.register(endpoints.listAlertSummaries, ({ userId }) => listAlertSummaries(database, userId));

  api.register(endpoints.markAlertsRead, ({ userId, body }) =>
    markAlertsRead(database, userId, body.alertIds),
  );
}
