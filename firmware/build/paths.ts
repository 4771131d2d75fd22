import { fileURLToPath } from 'node:url';

export const FIRMWARE_ROOT = fileURLToPath(new URL('..', import.meta.url));
