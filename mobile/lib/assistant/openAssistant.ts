import { router } from 'expo-router';
import { create } from 'zustand';
import { subscribeToSignOut } from '../auth/session';

/** The script that was open when the user pressed "Ask assistant". */
interface EditorContext {
  deviceId: string;
  filename: string;
  script: string;
}

export const useEditorContextStore = create<{ context: EditorContext | null }>(() => ({
  context: null,
}));

export function openAssistant(context: EditorContext): void {
  useEditorContextStore.setState({ context });
  router.dismissTo('/assistant');
}

subscribeToSignOut(() => useEditorContextStore.setState({ context: null }));
