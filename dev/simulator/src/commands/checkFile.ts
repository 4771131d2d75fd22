import { checkScript, type Diagnostic } from '@tinwire/language';
import { CHIP_NAMES, CHIPS, type Chip } from '@tinwire/protocol';
import { formatMessage } from '@tinwire/reference';
import { parseArgs } from 'node:util';
import { getScriptPath } from './getScriptPath';
import { readScriptFile } from './readScriptFile';

/** Checks the file that the command line `args` name. Throws if they or the file are unusable. */
export async function checkFile(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { chip: { type: 'string', default: 'S3' } },
  });
  const path = getScriptPath(positionals);
  const chip = parseChip(values.chip);
  const diagnostics = checkScript(await readScriptFile(path), chip);
  return {
    lines: diagnostics.map((diagnostic) => formatDiagnostic(path, diagnostic)),
    hasErrors: diagnostics.some(({ severity }) => severity === 'error'),
  };
}

/** Takes `C3` or `ESP32-C3`, in any letter case. */
function parseChip(text: string): Chip {
  const chip = CHIPS.find((name) => [name, CHIP_NAMES[name]].includes(text.toUpperCase()));
  if (!chip) throw new Error(`--chip must be one of ${CHIPS.join(', ')}, got "${text}"`);
  return chip;
}

function formatDiagnostic(path: string, diagnostic: Diagnostic): string {
  const { line, column, severity, code } = diagnostic;
  return `${path}:${line}:${column}: ${severity} ${code}: ${formatMessage(diagnostic, 'en')}`;
}
