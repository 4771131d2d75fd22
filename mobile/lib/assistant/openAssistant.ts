import type { AssistantMode, Device } from '@tinwire/protocol';
import { router } from 'expo-router';
import { DEVICES_KEY } from '../api/devices';
import { queryClient } from '../api/queryClient';
import { updateComposer } from './composer';
import { countErrors, getOpenScriptKey } from './openScript';

/** The script that was open when the user pressed "Ask assistant". */
interface EditorContext {
  deviceId: string;
  filename: string;
  script: string;
}

function selectMode({ deviceId, script }: EditorContext): AssistantMode {
  if (script.trim() === '') return 'write';
  const device = queryClient.getQueryData<Device[]>(DEVICES_KEY)?.find(({ id }) => id === deviceId);
  return device && countErrors(script, device.chip) > 0 ? 'fix' : 'explain';
}

export function openAssistant(context: EditorContext): void {
  const { deviceId, filename, script } = context;
  queryClient.setQueryData(getOpenScriptKey(deviceId), { deviceId, filename, content: script });
  updateComposer({ deviceId, mode: selectMode(context) });
  router.dismissTo('/assistant');
}
