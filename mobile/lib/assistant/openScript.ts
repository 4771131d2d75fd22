import { useQuery } from '@tanstack/react-query';
import { checkScript } from '@tinwire/language';
import type { Chip, Device } from '@tinwire/protocol';
import { useIsFocused } from 'expo-router';
import { getDeviceKey } from '../api/devices';
import { TRANSIENT_QUERY_OPTIONS } from '../api/queryClient';
import { readOpenScript } from '../editor/editorScripts';

export function getOpenScriptKey(deviceId: string): unknown[] {
  return getDeviceKey(deviceId, 'open-script');
}

/** The script in the device's Editor, read again each time the screen gains focus. */
export function useOpenScript(device: Device) {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: getOpenScriptKey(device.id),
    queryFn: async () => (await readOpenScript(device)) ?? null,
    enabled: useIsFocused(),
    staleTime: 0,
  }).data;
}

export function countErrors(script: string, chip: Chip): number {
  return checkScript(script, chip).filter(({ severity }) => severity === 'error').length;
}
