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
import { excerptField, getExcerpt } from './excerpt';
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
  const { label, detail, unit, referenceName, argumentName } = completion;
  const isCall = detail.startsWith('(');
  const displayLabel = isCall ? label + detail : label;
  return {
    label,
    displayLabel,
    detail: isCall ? unit : detail,
    apply: snippet(numberFields(completion.snippet)),
    hint: { name: displayLabel, referenceName, argumentName },
  };
}

export function listCompletions({ state, pos, explicit }: CompletionContext) {
  const excerpt = getExcerpt(state);
  const list = getCompletions(excerpt.text, excerpt.offset);
  if (!list) return null;
  const from = list.from - excerpt.offset + pos;
  const to = list.to - excerpt.offset + pos;

  // The popup closes on a finished word such as `end` or `config`, so that Enter starts a new line.
  const isUnfinishedWord = (text: string) =>
    WORD_PATTERN.test(text) &&
    !list.options.some(
      (option) => option.snippet.toLowerCase().split('\n')[0] === text.toLowerCase(),
    );
  const followsDot = state.sliceDoc(pos - 1, pos) === '.';
  if (!explicit && !followsDot && !isUnfinishedWord(state.sliceDoc(from, pos))) return null;

  return {
    from,
    to,
    options: list.options.map(createOption),
    validFor: isUnfinishedWord,
    // Each displayLabel starts with its label, so the matched ranges carry over.
    getMatch: (_option, matchedRanges = []) => matchedRanges,
  } satisfies CompletionResult;
}

export function getHint(state: EditorState): Hint | null {
  const option = selectedCompletion(state) as HintedOption | null;
  if (option) return option.hint;

  const { text, offset } = getExcerpt(state);
  const call = getArgumentHint(text, offset);
  if (!call) return null;
  const { name, parameters, argumentName, referenceName } = call;
  const parameterNames = parameters.map((parameter) => parameter.name);
  return { name, parameterNames, argumentName, referenceName };
}

export const completion = [
  excerptField,
  autocompletion({
    override: [listCompletions],
    icons: false,
    // Equally good matches keep the catalog's order, in which the most used come first.
    compareCompletions: () => 0,
  }),
];
