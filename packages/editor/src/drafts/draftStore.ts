import type { Script } from '@tinwire/protocol';
import { normalizeLineBreaks } from '../text/lineBreaks';
import { PersistedMap } from './persistedMap';

/** Identifies a script by name, because a script created offline has no id yet. */
export interface ScriptAddress {
  deviceId: string;
  filename: string;
}

/** Text that the server does not have yet. */
export interface Draft extends ScriptAddress {
  content: string;
  /** The saved revision that the edits started from, or null for a script that was never saved. */
  baseRevision: number | null;
}

export function getDraftKey({ deviceId, filename }: ScriptAddress): string {
  return `${deviceId}/${filename}`;
}

export function isSameScript(first: ScriptAddress, second: ScriptAddress): boolean {
  return getDraftKey(first) === getDraftKey(second);
}

export function hasEqualContent(first: { content: string }, second: { content: string }): boolean {
  return normalizeLineBreaks(first.content) === normalizeLineBreaks(second.content);
}

export class DraftStore extends PersistedMap<Draft> {
  getDraft(address: ScriptAddress): Draft | undefined {
    return this.get(getDraftKey(address));
  }

  setDraft(draft: Draft): void {
    this.set(getDraftKey(draft), draft);
  }

  deleteDraft(address: ScriptAddress): void {
    this.delete(getDraftKey(address));
  }

  /** Keeps only the edits that were made while `savedScript` was on its way to the server. */
  rebaseDraft(savedScript: Script): void {
    const draft = this.getDraft(savedScript);
    if (!draft) return;
    if (hasEqualContent(draft, savedScript)) this.deleteDraft(draft);
    else this.setDraft({ ...draft, baseRevision: savedScript.revision });
  }
}
