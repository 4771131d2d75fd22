import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ViewCommand, ViewHandle, ViewState } from '../view/messages';
import type { ScriptCheck } from './useScriptCheck';

const INITIAL_VIEW_STATE: ViewState = { canUndo: false, canRedo: false, cursorLine: 1, hint: null };

/**
 * Keeps a code view and `content` equal. The view owns the text while the user types, because on a
 * phone it is behind an asynchronous bridge: only a change from elsewhere is sent to it.
 */
export function useViewConnection(
  content: string,
  { problems, checkedContent }: ScriptCheck,
  onEdit: (content: string) => void,
) {
  const ref = useRef<ViewHandle>(null);
  /** Null until the view is ready. */
  const viewContentRef = useRef<string>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [viewState, setViewState] = useState(INITIAL_VIEW_STATE);

  function runCommand(command: ViewCommand) {
    if (viewContentRef.current !== null) ref.current?.runCommand(command);
  }

  // A passive effect could run after the next keystroke, and would then revert it.
  useLayoutEffect(() => {
    if (viewContentRef.current === null || viewContentRef.current === content) return;
    viewContentRef.current = content;
    runCommand({ type: 'replace', content });
  }, [content]);

  useEffect(() => {
    const marks = problems.map(({ from, to, severity, message }) => ({
      from,
      to,
      severity,
      message,
    }));
    runCommand({ type: 'mark', marks, contentLength: checkedContent.length });
  }, [problems, checkedContent, loadCount]);

  const viewProps = {
    ref,
    onReady: () => {
      viewContentRef.current = content;
      runCommand({ type: 'load', content });
      setViewState(INITIAL_VIEW_STATE);
      setLoadCount((count) => count + 1);
    },
    onChange: (editedContent: string) => {
      viewContentRef.current = editedContent;
      onEdit(editedContent);
    },
    onStateChange: setViewState,
  };
  return { viewProps, viewState, isViewReady: loadCount > 0, runCommand };
}
