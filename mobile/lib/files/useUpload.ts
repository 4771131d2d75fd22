import { useMutation } from '@tanstack/react-query';
import { hasErrorCode, isNetworkError } from '@tinwire/client';
import { validateFilename } from '@tinwire/editor';
import { MAX_FILE_BYTES } from '@tinwire/protocol';
import { getDocumentAsync } from 'expo-document-picker';
import { getFixedT, t } from 'i18next';
import { useState } from 'react';
import { useClient } from '../api/client';
import { TranslatedError } from '../errors';
import { useSocketEvent } from '../socket/useSocketEvent';
import { showToast } from '../stores/toast';
import { describeFileError } from './describeFileError';
import { formatFileSize } from './formatFileSize';

interface UploadRequest {
  uri: string;
  /** Absent when the phone's file provider does not tell. */
  sizeBytes?: number;
  path: string;
  overwrite: boolean;
}

function checkFileSize(sizeBytes = 0): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new TranslatedError(t('files:upload.tooLarge', { size: formatFileSize(MAX_FILE_BYTES) }));
  }
}

function isInterruption(error: unknown): boolean {
  return (
    isNetworkError(error) ||
    hasErrorCode(error, 'device-offline') ||
    hasErrorCode(error, 'device-timeout')
  );
}

function validatePath(path: string): string | undefined {
  return validateFilename(path, [], getFixedT(null, 'editor'));
}

function describeFailure(error: Error, path: string) {
  const isNameTaken = hasErrorCode(error, 'file-exists');
  const needsOtherName = hasErrorCode(error, 'script-active') || validatePath(path) !== undefined;
  return {
    message: isInterruption(error) ? t('files:upload.interrupted') : describeFileError(error, path),
    canReplace: isNameTaken,
    canRename: isNameTaken || needsOtherName,
    canRetry: !isNameTaken && !needsOtherName && !(error instanceof TranslatedError),
  };
}

/** Uploads one file at a time from the phone to a board. */
export function useUpload(deviceId: string) {
  const { api } = useClient();
  const [percent, setPercent] = useState(0);

  const mutation = useMutation({
    mutationFn: async (request: UploadRequest & { abortController: AbortController }) => {
      const { uri, sizeBytes, path, overwrite, abortController } = request;
      checkFileSize(sizeBytes);
      const pathError = validatePath(path);
      if (pathError) throw new TranslatedError(pathError);

      const body = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      checkFileSize(body.length);
      const { signal } = abortController;
      await api.uploadFile({ params: { deviceId }, query: { path, overwrite }, body, signal });
    },
    onSuccess: (_result, { path }) => showToast(t('files:upload.done', { path })),
  });
  const request = mutation.isPending || mutation.isError ? mutation.variables : null;

  useSocketEvent('upload', (event) => {
    if (event.deviceId === deviceId && event.path === request?.path && event.sizeBytes > 0) {
      setPercent(Math.floor((100 * event.sentBytes) / event.sizeBytes));
    }
  });

  function startUpload(newRequest: UploadRequest) {
    setPercent(0);
    mutation.mutate({ ...newRequest, abortController: new AbortController() });
  }

  async function pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return;
    // iOS decomposes the accents of a file name, and the server composes them.
    const path = asset.name.trim().normalize();
    startUpload({ uri: asset.uri, sizeBytes: asset.size, path, overwrite: false });
  }

  const upload = request && {
    path: request.path,
    percent,
    failure: mutation.error && describeFailure(mutation.error, request.path),
    retry: (changes?: Partial<UploadRequest>) => startUpload({ ...request, ...changes }),
    cancel: () => {
      request.abortController.abort();
      mutation.reset();
    },
  };
  return { upload, isUploading: mutation.isPending, pickFile };
}

/** An upload that is in progress or has failed. */
export type Upload = NonNullable<ReturnType<typeof useUpload>['upload']>;
