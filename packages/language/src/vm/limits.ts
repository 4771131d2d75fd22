export const MAX_CALL_DEPTH = 64;
export const MAX_ITEM_COUNT = 2_000;
export const MAX_STRING_LENGTH = 16_384;
/** All values of a script together, as `measureValues` counts them. */
export const MAX_MEMORY_BYTES = 64 * 1024;
/** How deep lists and maps are printed, parsed and serialised. It bounds the native stack. */
export const MAX_VALUE_DEPTH = 16;
