import { checkScript, isKnownCommand, listCommandNames, type Diagnostic } from '@tinwire/language';
import type { Chip } from '@tinwire/protocol';
import { extractCode } from './codeBlocks';

export interface Verification {
  /** True when both lists are empty. */
  verified: boolean;
  unknownCommands: string[];
  /** The checker's errors in all scripts of the answer. */
  errors: Diagnostic[];
}

/** Checks an answer's command list, and each script in its Markdown `text`, against the catalog. */
export function verifyAnswer(
  answer: { text: string; commands: string[] },
  chip: Chip,
): Verification {
  const { scripts } = extractCode(answer.text);
  const commands = new Set([...answer.commands, ...scripts.flatMap(listCommandNames)]);
  const unknownCommands = [...commands].filter((name) => !isKnownCommand(name));
  const errors = scripts
    .flatMap((script) => checkScript(script, chip))
    .filter(({ severity }) => severity === 'error');
  return { verified: unknownCommands.length === 0 && errors.length === 0, unknownCommands, errors };
}

/**
 * Lists what the scripts and the inline code of `markdown` call, apart from the functions that
 * those scripts or `userScript` define.
 */
export function listAnswerCommands(markdown: string, userScript = ''): string[] {
  const { scripts, codeSpans } = extractCode(markdown);
  const functionHeaders = userScript.match(/^[ \t]*function .*/gim) ?? [];
  return listCommandNames([...functionHeaders, ...scripts, ...codeSpans].join('\n'));
}
