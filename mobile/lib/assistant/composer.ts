import type { AssistantMode } from '@tinwire/protocol';
import { create } from 'zustand';
import { subscribeToSignOut } from '../auth/session';

interface ComposerState {
  mode: AssistantMode;
  text: string;
  /** Null until the user chooses a device. */
  deviceId: string | null;
}

/** The question that the user is putting together. */
export const useComposerStore = create<ComposerState>(() => ({
  mode: 'write',
  text: '',
  deviceId: null,
}));

export function updateComposer(changes: Partial<ComposerState>): void {
  useComposerStore.setState(changes);
}

subscribeToSignOut(() => updateComposer(useComposerStore.getInitialState()));
