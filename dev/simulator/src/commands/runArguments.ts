import { tz, tzOffset } from '@date-fns/tz';
import { parseScript } from '@tinwire/language';
import { parseISO } from 'date-fns/parseISO';
import { parseArgs } from 'node:util';
import { getScriptPath } from './getScriptPath';

/** Throws an error that names the argument at fault. */
export function parseRunArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      duration: { type: 'string', default: '1min' },
      start: { type: 'string' },
      'time-zone': { type: 'string', default: 'UTC' },
    },
  });
  const path = getScriptPath(positionals);
  const timeZone = values['time-zone'];
  if (Number.isNaN(tzOffset(timeZone, new Date()))) {
    throw new Error(`--time-zone must be a name such as Europe/Berlin, got "${timeZone}"`);
  }
  const startTs = values.start === undefined ? undefined : parseStartTs(values.start, timeZone);
  return { path, durationMs: parseDurationMs(values.duration), startTs, timeZone };
}

function parseDurationMs(text: string): number {
  const [statement] = parseScript(text, () => {});
  const expression = statement?.kind === 'expression' ? statement.expression : null;
  if (expression?.kind !== 'literal' || expression.type !== 'duration') {
    throw new Error(`--duration must be a Tin duration such as 30s, 10min or 720h, got "${text}"`);
  }
  const durationMs = Number(expression.value);
  if (durationMs < 0) {
    throw new Error(`--duration must not be negative, got "${text}"`);
  }
  return durationMs;
}

/** A time without an offset is a local time in `timeZone`. */
function parseStartTs(text: string, timeZone: string): number {
  const startTs = parseISO(text, { in: tz(timeZone) }).getTime();
  if (Number.isNaN(startTs)) {
    throw new Error(`--start must be an ISO 8601 time such as 2027-03-28T01:30, got "${text}"`);
  }
  return startTs;
}
