import type { Locale, TerminalLine } from '@tinwire/protocol';
import { formatMessage } from '@tinwire/reference';
import { terminalColors } from '@tinwire/theme';
import type { TFunction } from 'i18next';

const DIRECTION_COLORS = {
  in: terminalColors.input,
  out: terminalColors.output,
  sys: terminalColors.system,
};

function formatText(line: TerminalLine, t: TFunction<'terminal'>, locale: Locale): string {
  if (line.direction === 'in') return `› ${line.text}`;
  if (!line.message) return line.text;
  const message = formatMessage(line.message, locale);
  return line.message.line ? t('messageWithLine', { line: line.message.line, message }) : message;
}

export function formatTerminalLine(line: TerminalLine, t: TFunction<'terminal'>, locale: Locale) {
  return {
    time: new Date(line.ts).toTimeString().slice(0, 'HH:MM:SS'.length),
    text: formatText(line, t, locale),
    color: line.isError ? terminalColors.error : DIRECTION_COLORS[line.direction],
  };
}

/** Lines show only their time, so a line of another day than the one before it gets its date. */
export function formatDayHeading(ts: number, previousTs: number | undefined, locale: Locale) {
  const date = new Date(ts);
  if (date.toDateString() === new Date(previousTs ?? Date.now()).toDateString()) return null;
  return date.toLocaleDateString(locale, { weekday: 'long', month: 'long', day: 'numeric' });
}
