import type { DeployFailure, Device } from '@tinwire/protocol';
import type { Submission } from '../drafts/outbox';
import { hasConflict, type ScriptEntry } from './scriptEntries';

export type ScriptStatus =
  | { kind: 'rejected'; action: Submission['action']; code: string }
  | { kind: 'failed'; failure: DeployFailure }
  | {
      kind:
        | 'storageFailed'
        | 'conflict'
        | 'waitingForNetwork'
        | 'waitingForDevice'
        | 'sending'
        | 'draft'
        | 'edited'
        | 'deviceOffline'
        | 'running'
        | 'stopped'
        | 'failing';
    };

interface StatusInputs {
  entry: ScriptEntry;
  device: Pick<Device, 'status' | 'scriptName' | 'scriptState'>;
  isOnline: boolean;
  hasWriteError: boolean;
}

/** The one fact about a script that matters most to its user right now. */
export function getScriptStatus(inputs: StatusInputs): ScriptStatus {
  return getLocalStatus(inputs) ?? getDeployStatus(inputs);
}

function getLocalStatus({ entry, isOnline, hasWriteError }: StatusInputs): ScriptStatus | null {
  if (hasConflict(entry)) return { kind: 'conflict' };
  for (const { action, rejectionCode } of entry.submissions) {
    if (rejectionCode) return { kind: 'rejected', action, code: rejectionCode };
  }
  if (hasWriteError && entry.hasDraft) return { kind: 'storageFailed' };
  if (entry.submissions.some(({ action }) => action === 'send')) {
    return { kind: isOnline ? 'sending' : 'waitingForNetwork' };
  }
  return null;
}

function getDeployStatus({ entry, device }: StatusInputs): ScriptStatus {
  const { savedScript } = entry;
  const isDeviceOnline = device.status === 'online';
  if (savedScript?.deployState === 'sending') {
    return { kind: isDeviceOnline ? 'sending' : 'waitingForDevice' };
  }
  if (savedScript?.deployFailure) return { kind: 'failed', failure: savedScript.deployFailure };
  if (device.scriptName !== entry.filename || device.scriptState === 'none') {
    return { kind: 'draft' };
  }
  if (entry.hasDraft || savedScript?.deployState !== 'running') return { kind: 'edited' };
  if (!isDeviceOnline && device.scriptState === 'running') return { kind: 'deviceOffline' };
  return { kind: device.scriptState };
}

export function getSaveState({
  entry,
  isOnline,
}: Pick<StatusInputs, 'entry' | 'isOnline'>): 'saved' | 'draft' | 'saving' | 'queued' {
  if (!entry.hasDraft) return 'saved';
  const isQueued = entry.submissions.some(
    ({ content, rejectionCode }) => content === entry.content && !rejectionCode,
  );
  if (!isQueued) return 'draft';
  return isOnline ? 'saving' : 'queued';
}
