// Limits that only the server enforces. Those that clients share are in @tinwire/protocol.

import { MAX_VARIABLE_COUNT } from '@tinwire/protocol';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './runtime/clock';

export const MAX_DEVICE_COUNT = 1000;
/** Includes the variables of earlier scripts, which keep their history until they are removed. */
export const MAX_STORED_VARIABLE_COUNT = 2 * MAX_VARIABLE_COUNT;
export const RAW_RETENTION_MS = 30 * DAY_MS;
/** Of each device. Older alerts are deleted. */
export const STORED_ALERT_COUNT = 10_000;
/** Keeps the sums in the rollups from overflowing, which PostgreSQL treats as an error. */
export const MAX_NUMBER_MAGNITUDE = 1e290;

/** Fits the largest script even when JSON escapes every character. */
export const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
/** A script can write a file that is larger than any upload. */
export const MAX_DOWNLOAD_BYTES = 16 * 1024 * 1024;
export const MAX_FORM_BODY_BYTES = 16 * 1024;
/** A socket is closed when its peer leaves this much unread. */
export const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
export const MAX_APP_SOCKETS_PER_USER = 100;

/** The burst exceeds what a board can buffer while it is offline. */
export const POINT_RATE_LIMIT = { perSecond: 200, burst: 30_000 };
export const DEVICE_FRAME_RATE_LIMIT = { perSecond: 1000, burst: 30_000 };
export const TERMINAL_LINE_RATE_LIMIT = { perSecond: 100, burst: 1000 };
export const ALERT_RATE_LIMIT = { perSecond: 5, burst: 500 };
export const APP_FRAME_RATE_LIMIT = { perSecond: 50, burst: 200 };

export const REQUEST_LIMIT = { count: 6000, windowMs: MINUTE_MS };
/** The checker blocks the event loop, for about 0.1 s with the largest script. */
export const CHECKED_CHARACTER_LIMIT = { count: 10_000_000, windowMs: MINUTE_MS };
export const ASSISTANT_LIMIT = { count: 20, windowMs: MINUTE_MS };
export const SIGN_IN_LIMIT_PER_EMAIL_AND_ADDRESS = { count: 10, windowMs: 15 * MINUTE_MS };
export const SIGN_IN_LIMIT_PER_EMAIL = { count: 100, windowMs: HOUR_MS };
/** High enough for a class that signs up from one school address. */
export const FORM_LIMIT_PER_ADDRESS = { count: 500, windowMs: 15 * MINUTE_MS };
export const RESET_EMAIL_LIMIT = { count: 5, windowMs: HOUR_MS };
