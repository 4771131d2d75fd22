import { existsSync } from 'node:fs';
import { z } from 'zod';

const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const portSchema = z.coerce.number().pipe(z.int().min(1).max(65_535));

const publicUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be a URL such as https://tinwire.example.com' })
  .transform((url) => new URL(url))
  .refine(
    (url) => url.protocol === 'https:' || LOOPBACK_HOSTNAME_PATTERN.test(url.hostname),
    'must use https unless its host is loopback',
  )
  .refine((url) => url.pathname === '/', 'must not have a path')
  .transform((url) => url.origin);

const addressListSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).array();

const trustedProxiesSchema = z
  .string()
  .refine(
    (text) => addressListSchema.safeParse(text.split(/ *, */)).success,
    'must be comma-separated addresses or subnets such as 10.0.0.0/8',
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be a URL such as postgres://tinwire@localhost/tinwire')
    .regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: publicUrlSchema,
  PORT: portSchema.default(3000),
  HOST: z.string().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().pipe(z.int().min(2)).optional(),
  TRUSTED_PROXIES: trustedProxiesSchema.optional(),
  SIGN_UP_CLOSED: z.stringbool().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().optional(),
  FIRMWARE_DIRECTORY: z.string().refine(existsSync, 'must be an existing directory').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
});

export type Config = z.infer<typeof environmentSchema>;

/** Validates the settings. An empty variable counts as unset, and no error quotes a value. */
export function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(entries));
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid settings. ${problems.join('. ')}`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}
