const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED_PATTERNS = {
  ',': /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  '.': /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};
const TIME_PATTERN = /^(\d{1,2}?)[:.,h]?(\d{2})?(?:([ap])\.?m\.?)?$/;

/**
 * Accepts a decimal point or comma. "1,500" is ambiguous, and is read as the language with
 * `decimalSeparator` writes it. Null for anything but a number.
 */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';
  const compact = text.replace(/\s/g, '').replace('−', '-');
  const ungrouped = GROUPED_PATTERNS[groupSeparator].test(compact)
    ? compact.replaceAll(groupSeparator, '')
    : compact;
  const normalized = ungrouped.replace(',', '.');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : null;
}

/** Accepts "14:30", "14.30", "14h30", "1430", "14" and "2:30 pm". Null for anything else. */
export function parseTimeOfDay(text: string): { hours: number; minutes: number } | null {
  const match = TIME_PATTERN.exec(text.replace(/\s/g, '').toLowerCase());
  if (!match) return null;
  const [, hoursText, minutesText = '0', meridiem] = match;
  const hours = Number(hoursText);
  const minutes = Number(minutesText);
  if (minutes > 59 || hours > (meridiem ? 12 : 23)) return null;
  if (!meridiem) return { hours, minutes };
  return { hours: (hours % 12) + (meridiem === 'p' ? 12 : 0), minutes };
}
