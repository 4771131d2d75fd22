import { create } from 'zustand';
import { Workspace, type WorkspaceOptions } from './workspace';

interface WorkspaceState {
  workspace: Workspace | null;
}

const useWorkspaceStore = create<WorkspaceState>(() => ({ workspace: null }));

/** Reads a user's drafts from storage and starts delivering. Returns the function that closes it. */
export function openWorkspace(options: WorkspaceOptions): () => void {
  const workspace = new Workspace(options);
  let isClosed = false;
  void workspace.load().then(() => {
    if (isClosed) return;
    workspace.start();
    useWorkspaceStore.setState({ workspace });
  });
  return () => {
    isClosed = true;
    workspace.stop();
    useWorkspaceStore.setState({ workspace: null });
  };
}

function requireWorkspace({ workspace }: WorkspaceState): Workspace {
  if (!workspace) throw new Error('No workspace is open: openWorkspace has not finished');
  return workspace;
}

export function getWorkspace(): Workspace {
  return requireWorkspace(useWorkspaceStore.getState());
}

/** Deletes the drafts and queued sends of a user whose account is gone. */
export function clearWorkspace(): void {
  useWorkspaceStore.getState().workspace?.clear();
}

/** Deletes the drafts, queued sends and command history of a device that is gone. */
export function clearWorkspaceDevice(deviceId: string): void {
  useWorkspaceStore.getState().workspace?.clearDevice(deviceId);
}

export function useIsWorkspaceOpen(): boolean {
  return useWorkspaceStore(({ workspace }) => workspace !== null);
}

/** For components that render only while `useIsWorkspaceOpen` is true. */
export function useWorkspace(): Workspace {
  return requireWorkspace(useWorkspaceStore());
}
