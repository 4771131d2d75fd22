import { useMutation } from '@tanstack/react-query';
import { followRename, isScriptFilename, useWorkspace } from '@tinwire/editor';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useClient } from '../api/client';
import { openInEditor } from '../editor/editorScripts';
import { TranslatedError } from '../errors';
import { showToast } from '../stores/toast';
import { describeFileError } from './describeFileError';

/** The server reads a script from the board in small chunks, which takes long for a large one. */
const READ_TIMEOUT_MS = 120_000;

function translateFailure<Result>(request: Promise<Result>, path: string): Promise<Result> {
  return request.catch((error: unknown) => {
    throw new TranslatedError(describeFileError(error, path));
  });
}

export function useFileActions(deviceId: string) {
  const { api } = useClient();
  const workspace = useWorkspace();
  const params = { deviceId };

  const scriptOpening = useMutation({
    mutationFn: (path: string) =>
      api.request('readTextFile', { params, query: { path }, timeoutMs: READ_TIMEOUT_MS }),
    onError: (error, path) => showToast(describeFileError(error, path), 'error'),
  });

  async function showScript(path: string, content: string) {
    const filename = await openInEditor({ deviceId, filename: path, content });
    if (filename !== path) showToast(t('files:openedAsCopy', { filename }));
  }

  return {
    /** The script that is being read from the board. */
    openingPath: scriptOpening.isPending ? scriptOpening.variables : null,

    openFile: (path: string) => {
      if (isScriptFilename(path)) {
        scriptOpening.mutate(path, { onSuccess: ({ content }) => void showScript(path, content) });
      } else {
        router.push({ pathname: '/devices/[id]/file', params: { id: deviceId, filename: path } });
      }
    },

    renameFile: async (path: string, newPath: string) => {
      await translateFailure(
        api.request('renameFile', { params, body: { path, newPath } }),
        newPath,
      );
      followRename(workspace, { deviceId, filename: path }, newPath);
    },

    deleteFile: (path: string) =>
      translateFailure(api.request('deleteFile', { params, query: { path } }), path),

    activateFile: (path: string) =>
      translateFailure(
        api.request('activateFile', { params, body: { path }, timeoutMs: READ_TIMEOUT_MS }),
        path,
      ),
  };
}

export type FileActions = ReturnType<typeof useFileActions>;
