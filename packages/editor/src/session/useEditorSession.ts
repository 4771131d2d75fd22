import { useMutation } from '@tanstack/react-query';
import type { Device, Locale } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeStatus } from '../scripts/describeStatus';
import { cancelSend, dismissRejections, editScript, submitScript } from '../scripts/scriptActions';
import type { ScriptEntry } from '../scripts/scriptEntries';
import { getSaveState, getScriptStatus } from '../scripts/scriptStatus';
import { useWorkspace } from '../workspace/currentWorkspace';
import { describeHint } from './describeHint';
import { applyQuickFix, isError, type Problem } from './problems';
import { useScriptCheck } from './useScriptCheck';
import { useViewConnection } from './useViewConnection';

interface SessionOptions {
  device: Device;
  entry: ScriptEntry;
  isOnline: boolean;
  locale: Locale;
  onShowConflict: () => void;
  onCancelError: (error: Error) => void;
}

/** The editing of one script. Its component must be keyed by the script, so that each has a view. */
export function useEditorSession(options: SessionOptions) {
  const { device, entry, isOnline, locale, onShowConflict, onCancelError } = options;
  const { t } = useTranslation('editor');
  const workspace = useWorkspace();
  const hasWriteError = useStore(workspace.drafts.store, (state) => state.hasWriteError);
  const check = useScriptCheck(entry.content, device.chip, locale);
  const view = useViewConnection(entry.content, check, (text) =>
    editScript(workspace, entry, text),
  );
  const cancellation = useMutation({
    mutationFn: () => cancelSend(workspace, entry),
    onError: onCancelError,
  });
  const status = getScriptStatus({ entry, device, isOnline, hasWriteError });
  const saveState = getSaveState({ entry, isOnline });

  function goToLine(line: number, column = 1) {
    view.runCommand({ type: 'goTo', line, column });
  }

  function getStatusAction(): { label: string; run: () => void } | null {
    switch (status.kind) {
      case 'sending':
      case 'waitingForDevice':
      case 'waitingForNetwork':
        return { label: t('statusActions.cancelSend'), run: () => cancellation.mutate() };
      case 'conflict':
        return { label: t('statusActions.compare'), run: onShowConflict };
      case 'rejected':
        return {
          label: t('statusActions.dismiss'),
          run: () => dismissRejections(workspace, entry),
        };
      case 'failed': {
        const { line } = status.failure.error;
        return line ? { label: t('statusActions.showLine'), run: () => goToLine(line) } : null;
      }
      default:
        return null;
    }
  }

  return {
    ...view,
    problems: check.problems,
    hint: view.viewState.hint && describeHint(view.viewState.hint, locale),
    status: { kind: status.kind, action: getStatusAction(), ...describeStatus(status, t, locale) },
    saveState,
    canSave: saveState === 'draft',
    canSend: !check.problems.some(isError),
    goToLine,
    checkScript: () => check.checkNow(),
    fixProblem: (problem: Problem) => {
      const fixedContent = applyQuickFix(entry.content, device.chip, problem);
      editScript(workspace, entry, fixedContent);
      check.checkNow(fixedContent);
    },
    saveScript: () => {
      if (status.kind === 'conflict') onShowConflict();
      else if (entry.hasDraft) submitScript(workspace, entry, 'save');
    },
    sendScript: () => {
      if (status.kind === 'conflict') onShowConflict();
      // The latest keystrokes may not have been checked yet.
      else if (!check.checkNow().some(isError)) submitScript(workspace, entry, 'send');
    },
  };
}

export type EditorSession = ReturnType<typeof useEditorSession>;
