import type { Endpoint } from '@tinwire/protocol';
import type { z } from 'zod';
import { HOUR_MS } from '../runtime/clock';

type Fields = Record<string, unknown>;

/** A valid value for each field that an endpoint requires, apart from the ids. */
const SAMPLE_FIELDS: Fields = {
  displayName: 'Grace',
  name: 'Greenhouse',
  mac: 'A0B765123456',
  chip: 'S3',
  flashMb: 8,
  psramMb: 8,
  key: 'temp',
  kind: 'chart',
  startTs: Date.now() - HOUR_MS,
  endTs: Date.now() + HOUR_MS,
  filename: 'main.tin',
  content: 'print(1)',
  revision: 1,
  path: 'notes.tin',
  newPath: 'renamed.tin',
  text: 'print(1)',
  mode: 'explain',
  token: 'phone',
  platform: 'android',
};

/** Throws a ZodError that names the field when `schema` requires one that has no value. */
function pickFields(schema: z.ZodType | undefined, fields: Fields): Fields | undefined {
  if (!schema) return undefined;
  const { shape } = schema as z.ZodObject;
  const picked = Object.fromEntries(Object.entries(fields).filter(([name]) => name in shape));
  schema.parse(picked);
  return picked;
}

/** Builds the arguments of `user.request` for any endpoint, taking each field by its name. */
export function buildSampleRequest(endpoint: Endpoint, ownFields: Fields) {
  const fields = { ...SAMPLE_FIELDS, ...ownFields };
  const params = pickFields(endpoint.params, fields);
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => String(params?.[name]));
  const query = new URLSearchParams(pickFields(endpoint.query, fields) as Record<string, string>);
  return [
    endpoint.method,
    `${path}?${query.toString()}`,
    pickFields(endpoint.body, fields),
  ] as const;
}
