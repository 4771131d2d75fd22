// The board imports this file, so it must not import zod.

export const PROTOCOL_VERSION = 1;

export const HEARTBEAT_INTERVAL_MS = 15_000;
export const OFFLINE_TIMEOUT_MS = 90_000;
export const OFFLINE_ALERT_DELAY_MS = 300_000;
export const ECHO_TIMEOUT_MS = 5_000;
export const CONTROL_REPUBLISH_INTERVAL_MS = 30_000;
export const DEFAULT_STALE_AFTER_MS = 60_000;
export const MAX_SETS_PER_SECOND = 5;

export const MAX_DEVICE_NAME_LENGTH = 40;
export const MAX_VARIABLE_COUNT = 100;
export const MAX_VARIABLE_KEY_LENGTH = 40;
export const MAX_UNIT_LENGTH = 16;
export const MAX_STRING_VALUE_LENGTH = 256;
export const MAX_POINTS_PER_FRAME = 500;
export const MAX_FRAME_BYTES = 64 * 1024;

export const MAX_BUCKET_COUNT = 1_000;
export const MAX_TRACK_POINT_COUNT = 2_000;
export const MAX_TRACK_WINDOW_MS = 86_400_000;

export const MAX_SCRIPT_BYTES = 256 * 1024;
export const MAX_SCRIPT_COUNT = 50;
export const SCRIPT_VERSION_COUNT = 20;
export const MAX_FILE_COUNT = 100;
export const MAX_FILE_NAME_LENGTH = 48;
// eslint-disable-next-line no-control-regex -- control characters are what this rejects
export const FORBIDDEN_FILE_NAME_PATTERN = /^\.|\.\.|[/\\\x00-\x1f]/;
export const MAX_FILE_BYTES = 2 * 1024 * 1024;
/** Payload of one transfer chunk before base64, sized for the memory of an ESP32-C3. */
export const CHUNK_BYTES = 3 * 1024;

export const TERMINAL_LINE_COUNT = 500;
export const MAX_TERMINAL_TEXT_LENGTH = 1_000;
export const MAX_ALERT_MESSAGE_LENGTH = 256;
export const MAX_ASSISTANT_TEXT_LENGTH = 4_000;
export const ASSISTANT_TIMEOUT_MS = 30_000;
/** The stored history of one user: 50 questions with their answers. */
export const CHAT_MESSAGE_COUNT = 100;
