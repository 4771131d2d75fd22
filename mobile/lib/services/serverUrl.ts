import { z } from 'zod';

const serverUrlSchema = z.url({ protocol: /^https?$/ });

/** Validates the value of EXPO_PUBLIC_SERVER_URL and removes trailing slashes. */
export function parseServerUrl(value: unknown): string {
  const serverUrl = serverUrlSchema.safeParse(value).data;
  if (serverUrl === undefined) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an http or https URL, got ${String(value)}`);
  }
  return serverUrl.replace(/\/+$/, '');
}
