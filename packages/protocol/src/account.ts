import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { localeSchema } from './locales';

export const MOBILE_CLIENT_ID = 'tinwire-mobile';
export const MOBILE_REDIRECT_URI = 'tinwire://auth';
export const WEB_CLIENT_ID = 'tinwire-web';

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const displayNameSchema = textSchema.trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  locale: localeSchema,
  /** An IANA name. Null, which boards treat as UTC, until the first sign-in sends one. */
  timeZone: z.string().nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** An IANA name, with the zone's current offset from UTC. */
const timeZoneSchema = z.object({ name: z.string(), offsetMinutes: z.int() });
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
});

export const accountEndpoints = {
  getUser: { method: 'GET', path: '/me', response: userSchema },
  updateUser: {
    method: 'PATCH',
    path: '/me',
    body: z
      .object({
        displayName: displayNameSchema,
        locale: localeSchema,
        timeZone: textSchema.max(64),
      })
      .partial(),
    response: userSchema,
  },
  listTimeZones: { method: 'GET', path: '/time-zones', response: z.array(timeZoneSchema) },
  deleteUser: { method: 'DELETE', path: '/me' },
  /** A link to the hosted change-password page. The change ends every session but this one. */
  createPasswordLink: {
    method: 'POST',
    path: '/me/password-link',
    response: z.object({ url: z.string() }),
  },
} satisfies Record<string, Endpoint>;
