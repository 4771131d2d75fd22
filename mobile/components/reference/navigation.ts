import { router } from 'expo-router';
import { useSessionStore } from '../../lib/auth/session';

function getReferencePath() {
  return useSessionStore.getState().isSignedIn ? '/reference' : '/offline-reference';
}

export function openReferenceEntry(id: string): void {
  router.push({ pathname: `${getReferencePath()}/[id]`, params: { id } });
}

export function openReferenceList(): void {
  router.dismissTo(getReferencePath());
}
