import type { Script } from '@tinwire/protocol';
import { hasEqualContent, isSameScript, type Draft } from '../drafts/draftStore';
import type { Submission } from '../drafts/outbox';
import { normalizeLineBreaks } from '../text/lineBreaks';

/** One script as the editor shows it: what the server has, under what is only stored locally. */
export interface ScriptEntry extends Draft {
  savedScript: Script | undefined;
  hasDraft: boolean;
  submissions: Submission[];
}

interface EntrySources {
  scripts: Script[];
  drafts: Draft[];
  submissions: Submission[];
}

/** Lists the scripts of one board by name. */
export function listScriptEntries(deviceId: string, sources: EntrySources): ScriptEntry[] {
  const drafts = sources.drafts.filter((draft) => draft.deviceId === deviceId);
  const filenames = new Set([...sources.scripts, ...drafts].map(({ filename }) => filename));

  return [...filenames].sort().map((filename) => {
    const isThisScript = (other: Draft | Script) => isSameScript(other, { deviceId, filename });
    const savedScript = sources.scripts.find(isThisScript);
    const draft = drafts.find(isThisScript);
    return {
      deviceId,
      filename,
      content: draft?.content ?? normalizeLineBreaks(savedScript?.content ?? ''),
      baseRevision: getBaseRevision(draft, savedScript),
      savedScript,
      hasDraft: draft !== undefined,
      submissions: sources.submissions.filter(isThisScript),
    };
  });
}

/** The script that the user last opened, or else the board's active script, or else the first. */
export function findOpenEntry(
  entries: ScriptEntry[],
  openFilename: string | undefined,
  activeFilename: string | null,
): ScriptEntry | undefined {
  return (
    entries.find(({ filename }) => filename === openFilename) ??
    entries.find(({ filename }) => filename === activeFilename) ??
    entries[0]
  );
}

/** The draft of a script that was deleted elsewhere counts as a new script. */
function getBaseRevision(draft: Draft | undefined, savedScript: Script | undefined): number | null {
  if (!savedScript) return null;
  return draft ? draft.baseRevision : savedScript.revision;
}

/** True when the script was saved elsewhere, with other content, after the draft was started. */
export function hasConflict(entry: ScriptEntry): boolean {
  const { savedScript, baseRevision, submissions } = entry;
  if (!savedScript || savedScript.revision === baseRevision) return false;
  // The server announces our own save before it answers the request.
  return ![entry, ...submissions].some((local) => hasEqualContent(local, savedScript));
}
