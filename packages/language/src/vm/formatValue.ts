import { MAX_STRING_LENGTH, MAX_VALUE_DEPTH } from './limits';
import { Position, TimeOfDay, type ListValue, type MapValue, type Value } from './values';

const NUMBER_DECIMALS = 2;
const POSITION_DECIMALS = 6;
/** A float has 15 reliable digits, so a larger value has none left to round. */
const MAX_ROUNDABLE_VALUE = 1e15;
const ELLIPSIS = '…';

/** Rounds halves away from zero, as the decimal text reads: 1.005 gives 1.01. */
export function roundToDecimals(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  const scaled = Math.abs(value) * factor;
  if (scaled >= MAX_ROUNDABLE_VALUE) return value;
  // 1.005 * 100 is 100.49999999999999, one step of a float below the half.
  return (Math.sign(value) * Math.round(scaled * (1 + Number.EPSILON))) / factor || 0;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The text that `print` and interpolation show. It stops soon after `MAX_STRING_LENGTH`. */
export function formatValue(value: Value): string {
  return typeof value === 'string' ? value : formatItem(value, [], MAX_STRING_LENGTH);
}

/** Joins formatted values, and stops soon after `MAX_STRING_LENGTH`. */
export function joinValues(values: readonly Value[], separator: string): string {
  const parts: string[] = [];
  let length = 0;
  for (const value of values) {
    const part = formatValue(value);
    parts.push(part);
    length += part.length;
    if (length > MAX_STRING_LENGTH) break;
  }
  return parts.join(separator);
}

function formatItem(value: Value, ancestors: Value[], maxLength: number): string {
  if (typeof value === 'number') return String(roundToDecimals(value, NUMBER_DECIMALS));
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${formatContents(value, ancestors, maxLength)}]`;
  if (value instanceof Map) return `{${formatContents(value, ancestors, maxLength)}}`;
  if (value instanceof Position) {
    const lat = roundToDecimals(value.lat, POSITION_DECIMALS);
    return `(${lat}, ${roundToDecimals(value.lon, POSITION_DECIMALS)})`;
  }
  if (value instanceof TimeOfDay) {
    return `${padTwoDigits(Math.floor(value.minutes / 60))}:${padTwoDigits(value.minutes % 60)}`;
  }
  return `${value.name} (${value.type})`;
}

function formatContents(container: ListValue | MapValue, ancestors: Value[], maxLength: number) {
  if (ancestors.includes(container) || ancestors.length >= MAX_VALUE_DEPTH) return ELLIPSIS;
  const path = [...ancestors, container];
  let text = '';
  for (const [key, item] of container.entries()) {
    if (text !== '') text += ', ';
    if (text.length > maxLength) return text + ELLIPSIS;
    if (typeof key === 'string') text += `${key}: `;
    text += formatItem(item, path, maxLength - text.length);
  }
  return text;
}
