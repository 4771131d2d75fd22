import { endpoints } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { ConnectionRateLimiter } from '../gateway/connectionRateLimiter';
import { ALERT_RATE_LIMIT } from '../limits';
import type { AlertRecorder } from './alertRecorder';
import { registerConnectionAlerts } from './connectionAlerts';
import { listAlerts, listAlertSummaries, markAlertsRead } from './queries';

export function registerAlerts(context: ServerContext, alerts: AlertRecorder): void {
  const { api, clock, database, gateway } = context;
  const limiter = new ConnectionRateLimiter(clock, ALERT_RATE_LIMIT, 'alert-rate-exceeded');

  gateway.onFrame('alert', async (frame, connection) => {
    if (limiter.admitFrame(connection)) await alerts.recordAlert(connection, frame);
    connection.send({ type: 'ack', sequenceNumber: frame.sequenceNumber });
  });

  registerConnectionAlerts(context, alerts);

  api.register(endpoints.listAlerts, ({ userId, query }) => listAlerts(database, userId, query));

  api.register(endpoints.listAlertSummaries, ({ userId }) => listAlertSummaries(database, userId));

  api.register(endpoints.markAlertsRead, ({ userId, body }) =>
    markAlertsRead(database, userId, body.alertIds),
  );
}
