import { queryOptions } from '@tanstack/react-query';
import type { Api } from '@tinwire/client';
import type { ScriptEntry } from './scriptEntries';

/** Also the prefix of the keys of the scripts' versions. */
export function getScriptsKey(deviceId: string) {
  return ['scripts', deviceId];
}

export function createScriptsQuery(api: Api, deviceId: string) {
  return queryOptions({
    queryKey: getScriptsKey(deviceId),
    queryFn: ({ signal }) => api.request('listScripts', { params: { deviceId }, signal }),
  });
}

export function createVersionsQuery(api: Api, { deviceId, savedScript }: ScriptEntry) {
  const scriptId = savedScript?.id;
  return queryOptions({
    queryKey: [...getScriptsKey(deviceId), 'versions', scriptId],
    queryFn: ({ signal }) =>
      scriptId ? api.request('listScriptVersions', { params: { deviceId, scriptId }, signal }) : [],
  });
}

export function createExamplesQuery(api: Api) {
  return queryOptions({
    queryKey: ['examples'],
    queryFn: ({ signal }) => api.request('listExamples', { signal }),
  });
}
