import { hasEqualContent, type Draft, type ScriptAddress } from '../drafts/draftStore';
import type { Submission } from '../drafts/outbox';
import { normalizeLineBreaks } from '../text/lineBreaks';
import type { Workspace } from '../workspace/workspace';
import { createUniqueFilename } from './filenames';
import type { ScriptEntry } from './scriptEntries';

export const CONFLICT_CHOICES = ['local', 'remote', 'both'] as const;
type ConflictChoice = (typeof CONFLICT_CHOICES)[number];

function toDraft({ deviceId, filename, content, baseRevision }: Draft): Draft {
  return { deviceId, filename, content, baseRevision };
}

export function openScript(workspace: Workspace, { deviceId, filename }: ScriptAddress): void {
  workspace.openFilenames.set(deviceId, filename);
}

export function createScript(workspace: Workspace, script: Omit<Draft, 'baseRevision'>): void {
  const content = normalizeLineBreaks(script.content);
  workspace.drafts.setDraft(toDraft({ ...script, content, baseRevision: null }));
  openScript(workspace, script);
}

/** Creates and opens a script under the first free variant of its name, and returns that name. */
export function createCopy(
  workspace: Workspace,
  script: Omit<Draft, 'baseRevision'>,
  entries: ScriptEntry[],
): string {
  const filename = createUniqueFilename(
    script.filename,
    entries.map((entry) => entry.filename),
  );
  createScript(workspace, { ...script, filename });
  return filename;
}

export function editScript(workspace: Workspace, entry: ScriptEntry, content: string): void {
  const draft = toDraft({ ...entry, content: normalizeLineBreaks(content) });
  // A view also reports text that it was given. Storing that again could undo another tab's edit.
  const currentScript = workspace.drafts.getDraft(entry) ?? entry.savedScript;
  if (currentScript && hasEqualContent(draft, currentScript)) return;

  const matchesServer = entry.savedScript && hasEqualContent(draft, entry.savedScript);
  // A queued submission is about to change the server's text.
  if (matchesServer && entry.submissions.length === 0) workspace.drafts.deleteDraft(draft);
  else workspace.drafts.setDraft(draft);
}

export function submitScript(
  workspace: Workspace,
  entry: ScriptEntry,
  action: Submission['action'],
): void {
  workspace.outbox.enqueue({ ...toDraft(entry), action });
}

export async function cancelSend(workspace: Workspace, entry: ScriptEntry): Promise<void> {
  const { deviceId, savedScript } = entry;
  workspace.outbox.remove(entry, ({ action }) => action === 'send');
  if (savedScript?.deployState !== 'sending') return;
  await workspace.api.request('cancelSend', { params: { deviceId, scriptId: savedScript.id } });
  await workspace.refetchScripts(deviceId);
}

export function dismissRejections(workspace: Workspace, address: ScriptAddress): void {
  workspace.outbox.remove(address, ({ rejectionCode }) => rejectionCode !== undefined);
}

export function discardDraft(workspace: Workspace, address: ScriptAddress): void {
  workspace.outbox.remove(address);
  workspace.drafts.deleteDraft(address);
}

/** Moves the draft of a renamed script to `newFilename`, unless another draft has that name. */
export function followRename(workspace: Workspace, address: ScriptAddress, newFilename: string) {
  const newAddress = { deviceId: address.deviceId, filename: newFilename };
  const draft = workspace.drafts.getDraft(address);
  if (workspace.drafts.getDraft(newAddress)) return;
  if (workspace.openFilenames.get(address.deviceId) === address.filename) {
    openScript(workspace, newAddress);
  }
  if (!draft) return;
  workspace.drafts.setDraft({ ...draft, ...newAddress });
  discardDraft(workspace, address);
}

export async function deleteScript(workspace: Workspace, entry: ScriptEntry): Promise<void> {
  const { deviceId, savedScript } = entry;
  if (savedScript) {
    await workspace.api.request('deleteScript', { params: { deviceId, scriptId: savedScript.id } });
    await workspace.refetchScripts(deviceId);
  }
  discardDraft(workspace, entry);
}

/** `both` moves the local text to a script of its own. No choice writes to the server. */
export function resolveConflict(
  workspace: Workspace,
  entry: ScriptEntry,
  choice: ConflictChoice,
  entries: ScriptEntry[],
): void {
  if (choice === 'local') {
    workspace.outbox.remove(entry);
    const baseRevision = entry.savedScript?.revision ?? null;
    workspace.drafts.setDraft(toDraft({ ...entry, baseRevision }));
    return;
  }
  if (choice === 'both') createCopy(workspace, entry, entries);
  discardDraft(workspace, entry);
}
