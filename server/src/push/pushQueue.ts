import type { AlertEvent } from '@tinwire/protocol';
import { formatAlert } from '@tinwire/reference';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import type { Job } from '../jobs/jobQueue';
import type { PushSenders } from './pushSender';
import {
  deletePushToken,
  findPushDetails,
  listPushRecipients,
  type PushReference,
} from './queries';

/** Keeps a push under the 4 KB that both services allow, even with four bytes a character. */
const MAX_BODY_LENGTH = 500;

type PushJob = PushReference & { deviceId: string };

/** Delivers each push at least once, from a job of its own, so one phone never delays another. */
export class PushQueue {
  private readonly job: Job<PushJob>;

  constructor(
    private readonly context: ServerContext,
    private readonly senders: PushSenders,
  ) {
    this.job = context.jobs.define('send-push', (push: PushJob) => this.sendPush(push));
  }

  async enqueuePushes(transaction: Queryable, { id: alertId, deviceId }: AlertEvent) {
    const recipients = await listPushRecipients(transaction, deviceId, Object.keys(this.senders));
    for (const { sessionId } of recipients) {
      await this.enqueuePush(transaction, { deviceId, alertId, sessionId });
    }
  }

  private enqueuePush(database: Queryable, push: PushJob, delayMs?: number): Promise<void> {
    const key = `send-push:${push.deviceId}:${push.alertId}:${push.sessionId}`;
    return this.job.enqueue(database, push, { key, delayMs });
  }

  /** Throwing makes the job queue retry with exponential backoff. */
  private async sendPush(push: PushJob): Promise<void> {
    const { database } = this.context;
    const details = await findPushDetails(database, push);
    if (!details) return;
    const sender = this.senders[details.platform];
    if (!sender) throw new Error(`This instance has no push credentials for ${details.platform}`);

    const { title, detail } = formatAlert(details, details.locale);
    const result = await sender.sendPush(details.token, {
      alertId: details.id,
      deviceId: details.deviceId,
      title: details.deviceName,
      body: [...`${title}\n${detail}`].slice(0, MAX_BODY_LENGTH).join(''),
      ts: details.ts,
    });

    if (result.outcome === 'invalid-token') {
      await deletePushToken(database, details.token);
    } else if (result.outcome === 'failed') {
      if (!result.retryAfterMs) {
        throw new Error(`Push to ${details.platform} failed: ${result.reason}`);
      }
      await this.enqueuePush(database, push, result.retryAfterMs);
    }
  }
}
