import { useIsWorkspaceOpen } from '@tinwire/editor';
import type { ReactNode } from 'react';
import { useUser } from '../../lib/api/user';
import { QueryState, Screen, SkeletonList, StackHeader } from '../ui';

interface WorkspaceGateProps {
  header?: ReactNode;
  children: ReactNode;
}

/** Renders a screen once the user is known and their drafts have been read from storage. */
export function WorkspaceGate({ header = <StackHeader />, children }: WorkspaceGateProps) {
  const userQuery = useUser();
  const isWorkspaceOpen = useIsWorkspaceOpen();
  if (isWorkspaceOpen) return children;
  return (
    <Screen header={header}>
      <QueryState query={userQuery}>{() => <SkeletonList />}</QueryState>
    </Screen>
  );
}
