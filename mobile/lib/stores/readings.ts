import AsyncStorage from '@react-native-async-storage/async-storage';
import { ECHO_TIMEOUT_MS, type Variable, type VariableValue } from '@tinwire/protocol';
import { create } from 'zustand';
import { subscribeToSignOut } from '../auth/session';
import { getServerTime } from '../clock';
import { throttleCalls } from '../throttle';

const STORAGE_KEY = 'tinwire.readings';
const SAVE_INTERVAL_MS = 2000;

export interface Reading {
  value: VariableValue;
  ts: number;
}

type Readings = Record<string, Reading>;
export type VariableAddress = Pick<Variable, 'deviceId' | 'key'>;

/** Live values stay out of the query cache, so that an event re-renders only what shows it. */
const useReadingStore = create<Readings>(() => ({}));

export function getVariableId({ deviceId, key }: VariableAddress): string {
  return `${deviceId}/${key}`;
}

/** Ignores a reading that is older than the current one, as a board resends after an outage. */
export function recordReading(event: VariableAddress & Reading): void {
  const variableId = getVariableId(event);
  if (event.ts >= (useReadingStore.getState()[variableId]?.ts ?? 0)) {
    useReadingStore.setState({ [variableId]: { value: event.value, ts: event.ts } });
  }
}

/**
 * An echo has no timestamp. Its value takes over that of the current reading, so that whatever the
 * board publishes next replaces it.
 */
export function recordEchoedValue(variable: Variable, value: VariableValue): void {
  const liveTs = useReadingStore.getState()[getVariableId(variable)]?.ts ?? 0;
  const ts = Math.max(liveTs, variable.lastAt ?? getServerTime() - ECHO_TIMEOUT_MS);
  recordReading({ ...variable, value, ts });
}

/** The newer of the fetched value and the live one. Null before the first value. */
export function useReading(variable: Variable): Reading | null {
  const { lastValue, lastAt } = variable;
  const liveReading = useReadingStore((readings) => readings[getVariableId(variable)]);
  if (liveReading && liveReading.ts >= (lastAt ?? Infinity)) {
    return liveReading;
  }
  return lastValue === null || lastAt === null
    ? (liveReading ?? null)
    : { value: lastValue, ts: lastAt };
}

export function clearDeviceReadings(deviceId: string): void {
  const prefix = getVariableId({ deviceId, key: '' });
  const entries = Object.entries(useReadingStore.getState());
  const otherEntries = entries.filter(([variableId]) => !variableId.startsWith(prefix));
  useReadingStore.setState(Object.fromEntries(otherEntries), true);
}

export async function restoreReadings(): Promise<void> {
  useReadingStore.setState(
    JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') as Readings,
  );
}

function saveReadings(readings: Readings): void {
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(readings));
}

useReadingStore.subscribe(throttleCalls(saveReadings, SAVE_INTERVAL_MS));
subscribeToSignOut(() => {
  useReadingStore.setState({}, true);
  saveReadings({});
});
