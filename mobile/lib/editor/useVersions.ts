import { useQuery } from '@tanstack/react-query';
import { createVersionsQuery, type ScriptEntry } from '@tinwire/editor';
import { useClient } from '../api/client';
import { TRANSIENT_QUERY_OPTIONS } from '../api/queryClient';

/** Twenty whole scripts are too large for the persisted cache. */
export function useVersions(entry: ScriptEntry) {
  return useQuery({ ...createVersionsQuery(useClient().api, entry), ...TRANSIENT_QUERY_OPTIONS });
}
