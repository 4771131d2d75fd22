import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { chipSchema } from './firmware';
import { localeSchema } from './locales';

const localizedTextSchema = z.record(localeSchema, z.string());

export const exampleSchema = z.object({
  /** The file name without `.tin`. */
  id: z.string(),
  /** The chip whose pins `source` uses. */
  chip: chipSchema,
  category: z.string(),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  /** The words by which the assistant finds the example. */
  terms: localizedTextSchema,
  source: z.string(),
});
export type Example = z.infer<typeof exampleSchema>;

export const exampleEndpoints = {
  /** The example scripts, which are also the editor's templates. */
  listExamples: { method: 'GET', path: '/examples', response: z.array(exampleSchema) },
} satisfies Record<string, Endpoint>;
