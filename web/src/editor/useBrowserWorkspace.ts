import {
  getWorkspace,
  openWorkspace,
  useIsWorkspaceOpen,
  type KeyValueStorage,
} from '@tinwire/editor';
import { useEffect } from 'react';
import { client, queryClient } from '../shared/client';
import { useUser } from '../shared/session';

const storage: KeyValueStorage = {
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  // The executor turns a QuotaExceededError into a rejection.
  setItem: (key, value) => new Promise((resolve) => resolve(localStorage.setItem(key, value))),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

/** Keeps the user's drafts in localStorage. Returns true once they have been read. */
export function useBrowserWorkspace(): boolean {
  const userId = useUser().id;
  const isOpen = useIsWorkspaceOpen();

  useEffect(() => openWorkspace({ userId, client, queryClient, storage }), [userId]);

  // Tabs share the stored drafts, so each must see the others' edits instead of overwriting them.
  useEffect(() => {
    if (!isOpen) return;
    function reloadEntry({ key }: StorageEvent) {
      if (key) void getWorkspace().reloadEntry(key);
    }
    addEventListener('storage', reloadEntry);
    return () => removeEventListener('storage', reloadEntry);
  }, [isOpen]);

  return isOpen;
}
