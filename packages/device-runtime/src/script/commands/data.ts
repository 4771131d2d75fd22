import {
  appendItem,
  countCharacters,
  MAX_ITEM_COUNT,
  Position,
  removeItem,
  roundToDecimals,
  sliceCharacters,
} from '@tinwire/language/board';
import type { Commands } from './types';

export const CONVERSION_COMMANDS = {
  create_position: ([lat, lon]) => new Position(lat, lon),
  get_length([value]) {
    if (typeof value === 'string') return countCharacters(value);
    return value instanceof Map ? value.size : value.length;
  },
  format_number: ([value, decimals]) => roundToDecimals(value, decimals).toFixed(decimals),
  // A text input holds what the owner typed, which may have a decimal comma or a typographic minus.
  parse_number: ([text]) =>
    text.trim() === '' ? null : Number(text.replace(',', '.').replace('−', '-')),
  // One item past the limit is enough to raise the error without building the whole list.
  split_string: ([text, separator]) =>
    separator === ''
      ? [...sliceCharacters(text, 0, MAX_ITEM_COUNT + 1)]
      : text.split(separator, MAX_ITEM_COUNT + 1),
  slice_string: ([text, start, end]) => sliceCharacters(text, start, end ?? undefined),
} satisfies Partial<Commands>;

export const LIST_COMMANDS = {
  append_item([list, item], { memory }) {
    appendItem(list, item, memory);
    return null;
  },
  remove_item: ([list, index]) => removeItem(list, index),
} satisfies Partial<Commands>;
