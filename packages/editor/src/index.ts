export { hasEqualContent } from './drafts/draftStore';
export type { KeyValueStorage } from './drafts/persistedMap';
export { describeStatus, type StatusTone } from './scripts/describeStatus';
export { isScriptFilename, toScriptFilename, validateFilename } from './scripts/filenames';
export { importScript, replaceScript, type ImportedScript } from './scripts/importScript';
export { createVersionsQuery } from './scripts/queries';
export {
  CONFLICT_CHOICES,
  deleteScript,
  discardDraft,
  editScript,
  followRename,
  resolveConflict,
} from './scripts/scriptActions';
export { findOpenEntry, type ScriptEntry } from './scripts/scriptEntries';
export { createTemplateContent, suggestFilename } from './scripts/templates';
export { useScripts, type Scripts } from './scripts/useScripts';
export type { HintDescription } from './session/describeHint';
export { findMainProblem, type Problem } from './session/problems';
export { useEditorSession, type EditorSession } from './session/useEditorSession';
export { formatDayHeading, formatTerminalLine } from './terminal/formatTerminalLine';
export { SUGGESTED_COMMANDS, useTerminal, type Terminal } from './terminal/useTerminal';
export { DIFF_MARKERS, type DiffRow } from './text/diffRows';
export { useDiffRows } from './text/useDiffRows';
export { getWrapIndent } from './text/wrapIndent';
export {
  clearWorkspace,
  clearWorkspaceDevice,
  getWorkspace,
  openWorkspace,
  useIsWorkspaceOpen,
  useWorkspace,
} from './workspace/currentWorkspace';
