import { ApiError, hasErrorCode, isNetworkError, type Api } from '@tinwire/client';
import type { Script } from '@tinwire/protocol';
import { getDraftKey, isSameScript, type Draft, type ScriptAddress } from './draftStore';
import type { PersistedMap } from './persistedMap';

const RETRY_DELAY_MS = 5_000;
const TRANSIENT_ERROR_CODES = ['service-unavailable', 'rate-limited', 'unauthorized'] as const;

/** A save or a send, with the text as it was when the user asked for it. */
export interface Submission extends Draft {
  action: 'save' | 'send';
  /** The error code with which the server refused it. A refused submission is not retried. */
  rejectionCode?: string;
}

interface OutboxDependencies {
  api: Pick<Api, 'request'>;
  submissions: PersistedMap<Submission>;
  onSaved: (script: Script) => void;
  onSent: (script: Script) => Promise<void>;
}

/** A board has one queued send, so a newer one supersedes it. A script has one queued save. */
function getSubmissionKey(action: Submission['action'], address: ScriptAddress): string {
  return action === 'send' ? `send/${address.deviceId}` : `save/${getDraftKey(address)}`;
}

function isTransientError(error: unknown): boolean {
  return isNetworkError(error) || TRANSIENT_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

/** Delivers saves and sends to the server, and keeps them in storage until it has them. */
export class Outbox {
  private isStarted = false;
  private isFlushing = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: OutboxDependencies) {}

  start(): void {
    this.isStarted = true;
    void this.flush();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  enqueue(submission: Submission): void {
    // A send includes a save. A save leaves an earlier send queued, which is delivered first.
    this.remove(submission, ({ action, rejectionCode }) => action === 'save' || !!rejectionCode);
    this.dependencies.submissions.set(getSubmissionKey(submission.action, submission), submission);
    void this.flush();
  }

  remove(address: ScriptAddress, predicate: (submission: Submission) => boolean = () => true) {
    const { submissions } = this.dependencies;
    submissions
      .getValues()
      .filter((submission) => isSameScript(submission, address) && predicate(submission))
      .forEach(({ action }) => submissions.delete(getSubmissionKey(action, address)));
  }

  async flush(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    try {
      for (let next = this.findNext(); next && this.isStarted; next = this.findNext()) {
        await this.deliver(next);
      }
    } catch {
      this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
    } finally {
      this.isFlushing = false;
    }
  }

  private findNext(): Submission | undefined {
    const queued = this.dependencies.submissions.getValues().filter((item) => !item.rejectionCode);
    return queued.find(({ action }) => action === 'send') ?? queued[0];
  }

  /** Throws only transient errors, and then leaves `submission` queued. */
  private async deliver(submission: Submission): Promise<void> {
    const { submissions } = this.dependencies;
    const key = getSubmissionKey(submission.action, submission);
    // The user can cancel or supersede a submission while a request is in flight.
    const isStillQueued = () => submissions.get(key) === submission;
    try {
      const script = await this.saveScript(submission);
      if (submission.action === 'send' && isStillQueued()) await this.sendScript(script);
      if (isStillQueued()) submissions.delete(key);
    } catch (error) {
      if (isTransientError(error)) throw error;
      const rejectionCode = error instanceof ApiError ? error.code : 'internal-error';
      if (isStillQueued()) submissions.set(key, { ...submission, rejectionCode });
    }
  }

  private async saveScript(submission: Submission): Promise<Script> {
    const { api, submissions, onSaved } = this.dependencies;
    const { deviceId, filename, content, baseRevision } = submission;
    const script = await api.request('saveScript', {
      params: { deviceId },
      body: { filename, content, baseRevision },
    });
    for (const successor of submissions.getValues()) {
      if (successor !== submission && isSameScript(successor, script)) {
        const key = getSubmissionKey(successor.action, successor);
        submissions.set(key, { ...successor, baseRevision: script.revision });
      }
    }
    onSaved(script);
    return script;
  }

  private async sendScript({ deviceId, id: scriptId, revision }: Script): Promise<void> {
    const { api, onSent } = this.dependencies;
    await onSent(
      await api.request('sendScript', { params: { deviceId, scriptId }, body: { revision } }),
    );
  }
}
