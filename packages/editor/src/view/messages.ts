// On a phone these values cross the bridge to a web view, so all of them are JSON.

type ProblemMark = {
  from: number;
  to: number;
  severity: 'error' | 'warning';
  message: string;
};

export type ViewCommand =
  /** Shows `content` with an empty undo history. */
  | { type: 'load'; content: string }
  /** Shows `content` as an edit that can be undone. */
  | { type: 'replace'; content: string }
  /** `contentLength` is that of the checked text. Marks for an outdated text are ignored. */
  | { type: 'mark'; marks: ProblemMark[]; contentLength: number }
  | { type: 'goTo'; line: number; column: number }
  | { type: 'insert'; text: string }
  | { type: 'undo' | 'redo' | 'tab' | 'blur' };

/** The call around the cursor, or the selected completion. */
export interface Hint {
  name: string;
  /** Absent for a name that is not called. */
  parameterNames?: string[];
  /** The parameter at the cursor. */
  argumentName?: string;
  referenceName?: string | null;
}

export interface ViewState {
  canUndo: boolean;
  canRedo: boolean;
  cursorLine: number;
  hint: Hint | null;
}

export interface ViewListeners {
  onChange: (content: string) => void;
  onStateChange: (state: ViewState) => void;
  onFocus?: () => void;
}

export type ViewHandle = { runCommand: (command: ViewCommand) => void };
