import { hasEqualContent, isSameScript, type ScriptAddress } from '../drafts/draftStore';
import type { Workspace } from '../workspace/workspace';
import { createCopy, createScript, editScript, openScript } from './scriptActions';

export type ImportedScript = ScriptAddress & { content: string };

/**
 * Opens `script` without changing any other: when its name belongs to a script with different text,
 * it opens as a copy. Returns the name under which it opened.
 */
export async function importScript(workspace: Workspace, script: ImportedScript): Promise<string> {
  const entries = await workspace.fetchEntries(script.deviceId);
  const entry =
    entries.find(
      (other) => isSameScript(other, script) && hasEqualContent(other.savedScript ?? other, script),
    ) ?? entries.find((other) => hasEqualContent(other, script));
  if (!entry) return createCopy(workspace, script, entries);
  openScript(workspace, entry);
  return entry.filename;
}

/**
 * Replaces the text of a script and opens it. An unsaved draft moves to a script of its own first,
 * whose name is returned.
 */
export async function replaceScript(
  workspace: Workspace,
  script: ImportedScript,
): Promise<string | null> {
  const entries = await workspace.fetchEntries(script.deviceId);
  const entry = entries.find((other) => isSameScript(other, script));
  if (!entry) {
    createScript(workspace, script);
    return null;
  }
  const needsBackup = entry.hasDraft && entry.content !== '' && !hasEqualContent(entry, script);
  const backupFilename = needsBackup ? createCopy(workspace, entry, entries) : null;
  editScript(workspace, entry, script.content);
  openScript(workspace, entry);
  return backupFilename;
}
