import { useQuery } from '@tanstack/react-query';
import type { Device } from '@tinwire/protocol';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../workspace/currentWorkspace';
import { toScriptFilename } from './filenames';
import { createExamplesQuery, createScriptsQuery } from './queries';
import { createScript, openScript } from './scriptActions';
import { findOpenEntry, listScriptEntries } from './scriptEntries';
import { createTemplateContent, type Template } from './templates';

/** The scripts of one board, and which of them is open. */
export function useScripts({ id: deviceId, chip, scriptName }: Device) {
  const workspace = useWorkspace();
  const query = useQuery(createScriptsQuery(workspace.api, deviceId));
  const examplesQuery = useQuery(createExamplesQuery(workspace.api));
  const openFilename = useStore(workspace.openFilenames.store).entries[deviceId];
  const entries = listScriptEntries(deviceId, {
    scripts: query.data ?? [],
    drafts: Object.values(useStore(workspace.drafts.store).entries),
    submissions: Object.values(useStore(workspace.submissions.store).entries),
  });

  const openEntry = query.isLoading ? undefined : findOpenEntry(entries, openFilename, scriptName);

  // Without a stored choice, a send from elsewhere would switch scripts under the user's cursor.
  const filename = openEntry?.filename;
  useEffect(() => {
    if (filename !== undefined) openScript(workspace, { deviceId, filename });
  }, [workspace, deviceId, filename]);

  return {
    query,
    examplesQuery,
    entries,
    filenames: entries.map((entry) => entry.filename),
    openEntry,
    openScript: (filename: string) => openScript(workspace, { deviceId, filename }),
    createScript: (name: string, template: Template) => {
      const content = createTemplateContent(template, chip);
      createScript(workspace, { deviceId, filename: toScriptFilename(name), content });
    },
  };
}

export type Scripts = ReturnType<typeof useScripts>;
