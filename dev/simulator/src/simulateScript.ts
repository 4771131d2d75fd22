import { tzOffset } from '@date-fns/tz';
import { checkScript } from '@tinwire/language';
import { CHIPS, type VariableValue } from '@tinwire/protocol';
import { formatMessage } from '@tinwire/reference';
import {
  DEFAULT_START_TS,
  type SimulationEvent,
  type SimulationOptions,
  startSimulation,
} from './scriptSimulation';

const MS_PER_MINUTE = 60_000;
/** Time zones change their offset only on a quarter of an hour. */
const OFFSET_PERIOD_MS = 15 * MS_PER_MINUTE;
const STEP_DURATION_MS = MS_PER_MINUTE;

interface RunOptions extends Omit<SimulationOptions, 'getUtcOffsetMs'> {
  durationMs: number;
  /** An IANA name. The default is UTC. */
  timeZone?: string;
}

/** One line of the output of `script:run`. */
export type ScriptEvent = { ts: number } & (
  | { type: 'publish'; key: string; value: VariableValue }
  | { type: 'print'; text: string }
  | { type: 'alert'; key: string; value: number | null; limit: number | null }
  | { type: 'pin'; pin: number; level: number }
  | { type: 'error'; line: number | null; message: string }
);

/** Runs `source` on a simulated board in virtual time and returns what it did. */
export async function simulateScript(source: string, options: RunOptions): Promise<ScriptEvent[]> {
  const batches = [];
  for await (const batch of streamScriptEvents(source, options)) batches.push(batch);
  return batches.flat();
}

/** Like `simulateScript` in batches, for a run whose events would not all fit in memory. */
export async function* streamScriptEvents(
  source: string,
  { durationMs, timeZone = 'UTC', ...options }: RunOptions,
): AsyncGenerator<ScriptEvent[]> {
  const getUtcOffsetMs = createOffsetLookup(timeZone);
  const simulation = await startSimulation(source, { ...options, getUtcOffsetMs });
  const { clock, events, startTs } = simulation;
  do {
    await clock.advanceBy(Math.min(STEP_DURATION_MS, durationMs - clock.getUptimeMs()));
    yield events.splice(0).flatMap((event) => convertEvent(event, startTs ?? 0) ?? []);
  } while (clock.getUptimeMs() < durationMs);
}

/** The simulation has no specific chip, so these are the errors of the chip with the fewest. */
export function listCheckerErrors(source: string, ts = DEFAULT_START_TS): ScriptEvent[] {
  const errorsByChip = CHIPS.map((chip) =>
    checkScript(source, chip).filter(({ severity }) => severity === 'error'),
  );
  return errorsByChip
    .reduce((fewest, errors) => (errors.length < fewest.length ? errors : fewest))
    .map((error) => ({ ts, type: 'error', line: error.line, message: formatMessage(error, 'en') }));
}

/** `tzOffset` is slow, and a script may read the clock on every tick. */
function createOffsetLookup(timeZone: string): (ts: number) => number {
  let cached = { periodIndex: NaN, offsetMs: 0 };
  return (ts) => {
    const periodIndex = Math.floor(ts / OFFSET_PERIOD_MS);
    if (periodIndex !== cached.periodIndex) {
      cached = { periodIndex, offsetMs: tzOffset(timeZone, new Date(ts)) * MS_PER_MINUTE };
    }
    return cached.offsetMs;
  };
}

function convertEvent(event: SimulationEvent, startTs: number): ScriptEvent | null {
  const ts = startTs + event.uptimeMs;
  switch (event.type) {
    case 'publish':
      return { ts, type: 'publish', key: event.key, value: event.value };
    case 'print':
      return { ts, type: 'print', text: event.text };
    case 'alert':
      return { ts, type: 'alert', key: event.key, value: event.value, limit: event.limit };
    case 'pin':
      return { ts, type: 'pin', pin: event.pin, level: event.level };
    case 'error':
    case 'warning':
      return { ts, type: 'error', line: event.line ?? null, message: formatMessage(event, 'en') };
    default:
      return null;
  }
}
