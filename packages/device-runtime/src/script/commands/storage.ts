import {
  checkSerializable,
  checkStringLength,
  PeripheralHandle,
  Position,
  RuntimeError,
  TimeOfDay,
  type Value,
} from '@tinwire/language/board';
import { StoredMap } from '../storedMap';
import type { CommandContext, Commands } from './types';

/** JSON that keeps maps, positions and times of day apart. */
type SavedValue =
  | null
  | number
  | boolean
  | string
  | SavedValue[]
  | { entries: [string, SavedValue][] }
  | { lat: number; lon: number }
  | { minutes: number };

export const STORAGE_COMMANDS = {
  save_value([key, value], context) {
    checkSerializable(value);
    const savedValues = getSavedValues(context);
    if (value === null) {
      savedValues.removeWhere((storedKey) => storedKey === key);
    } else if (!savedValues.set(key, encodeValue(value))) {
      throw new RuntimeError('storage-full', { key });
    }
    return null;
  },
  load_value: ([key, defaultValue], context) =>
    decodeValue(getSavedValues(context).get(key) ?? null) ?? defaultValue,
  read_file([path], { host: { hardware } }) {
    const sizeBytes = hardware.files.getSize(path);
    if (sizeBytes === null) return null;
    checkStringLength(sizeBytes);
    return hardware.encoding.decodeUtf8(hardware.files.read(path));
  },
  write_file([path, text], { host: { hardware } }) {
    hardware.files.write(path, hardware.encoding.encodeUtf8(text));
    return null;
  },
  append_file([path, text], { host: { hardware } }) {
    hardware.files.append(path, hardware.encoding.encodeUtf8(text));
    return null;
  },
} satisfies Partial<Commands>;

function getSavedValues({ host }: CommandContext): StoredMap<SavedValue> {
  return new StoredMap(host.values, 'saved');
}

function encodeValue(value: Value): SavedValue {
  if (Array.isArray(value)) return value.map(encodeValue);
  if (value instanceof Map) {
    return { entries: Array.from(value, ([key, item]) => [key, encodeValue(item)]) };
  }
  return value instanceof PeripheralHandle ? null : value;
}

function decodeValue(saved: SavedValue): Value {
  if (typeof saved !== 'object' || saved === null) return saved;
  if (Array.isArray(saved)) return saved.map(decodeValue);
  if ('lat' in saved) return new Position(saved.lat, saved.lon);
  if ('minutes' in saved) return new TimeOfDay(saved.minutes);
  return new Map(saved.entries.map(([key, item]) => [key, decodeValue(item)]));
}
