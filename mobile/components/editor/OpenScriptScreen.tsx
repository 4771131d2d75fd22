import { useScripts, type ScriptEntry } from '@tinwire/editor';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { QueryState, Screen, StackHeader } from '../ui';
import { WorkspaceGate } from './WorkspaceGate';

interface OpenScriptScreenProps {
  title: string;
  children: (entry: ScriptEntry, entries: ScriptEntry[]) => ReactNode;
}

/** A screen above the Editor, about the script that is open there. */
export function OpenScriptScreen(props: OpenScriptScreenProps) {
  return (
    <WorkspaceGate>
      <Content {...props} />
    </WorkspaceGate>
  );
}

function Content({ title, children }: OpenScriptScreenProps) {
  const device = useCurrentDevice();
  const { query, openEntry, entries } = useScripts(device);
  return (
    <Screen header={<StackHeader title={title} subtitle={openEntry?.filename} />}>
      {openEntry ? (
        children(openEntry, entries)
      ) : (
        <QueryState query={query}>
          {() => <Redirect href={`/devices/${device.id}/editor`} />}
        </QueryState>
      )}
    </Screen>
  );
}
