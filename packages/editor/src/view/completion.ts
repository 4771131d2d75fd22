import {
  autocompletion,
  selectedCompletion,
  snippet,
  type Completion as PopupOption,
  type CompletionContext,
  type CompletionResult,
} from '@codemirror/autocomplete';
import type { EditorState } from '@codemirror/state';
import { getArgumentHint, getCompletions, type Completion } from '@tinwire/language';
import type { Hint } from './messages';

const WORD_PATTERN = /^[\p{L}\d_]+$/u;

interface HintedOption extends PopupOption {
  hint: Hint;
}

/** CodeMirror would read the digits of `${10}` and `${07:30}` as the number of the field. */
function numberFields(template: string): string {
  let fieldCount = 0;
  return template.replaceAll('${', () => `\${${++fieldCount}:`);
}

function createOption(completion: Completion): HintedOption {
  const { label, kind, detail, unit, referenceName, argumentName } = completion;
  const isCall = detail.startsWith('(');
  const displayLabel = isCall ? label + detail : label;
  return {
    label,
    displayLabel,
    detail: isCall ? unit : detail,
    boost: kind === 'variable' || kind === 'argument' || kind === 'keyword' ? 1 : 0,
    apply: snippet(numberFields(completion.snippet)),
    hint: { name: displayLabel, referenceName, argumentName },
  };
}

export function listCompletions({ state, pos, explicit }: CompletionContext) {
  const list = getCompletions(state.doc.toString(), pos);
  if (!list) return null;

  // The popup closes on a finished word such as `end`, so that Enter starts a new line.
  const isUnfinishedWord = (text: string) =>
    WORD_PATTERN.test(text) && !list.options.some((option) => option.snippet === text);
  const followsDot = state.sliceDoc(pos - 1, pos) === '.';
  if (!explicit && !followsDot && !isUnfinishedWord(state.sliceDoc(list.from, pos))) return null;

  return {
    from: list.from,
    to: list.to,
    options: list.options.map(createOption),
    validFor: isUnfinishedWord,
    // Each displayLabel starts with its label, so the matched ranges carry over.
    getMatch: (_option, matchedRanges = []) => matchedRanges,
  } satisfies CompletionResult;
}

export function getHint(state: EditorState): Hint | null {
  const option = selectedCompletion(state) as HintedOption | null;
  if (option) return option.hint;

  const call = getArgumentHint(state.doc.toString(), state.selection.main.head);
  if (!call) return null;
  const { name, parameters, argumentName, referenceName } = call;
  const parameterNames = parameters.map((parameter) => parameter.name);
  return { name, parameterNames, argumentName, referenceName };
}

export const completion = autocompletion({ override: [listCompletions], icons: false });
