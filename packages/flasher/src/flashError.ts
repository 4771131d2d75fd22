const WIFI_ERROR_CODES = [
  'wrong-password',
  'network-not-found',
  'join-failed',
  'server-unreachable',
] as const;

export type WifiErrorCode = (typeof WIFI_ERROR_CODES)[number];

export type FailureCode =
  | 'no-board'
  | 'permission-denied'
  | 'port-busy'
  | 'bootloader-timeout'
  | 'unsupported-chip'
  | 'locked-chip'
  | 'flash-unreadable'
  | 'flash-too-small'
  | 'no-firmware'
  | 'different-board'
  | 'download-corrupt'
  | 'write-failed'
  | 'disconnected'
  | 'firmware-timeout'
  | 'online-timeout'
  | 'device-limit'
  | 'request-failed'
  | 'unexpected';

export type FlashErrorCode = FailureCode | WifiErrorCode;

export function isWifiErrorCode(code: FlashErrorCode): code is WifiErrorCode {
  return WIFI_ERROR_CODES.some((wifiErrorCode) => wifiErrorCode === code);
}

/** A failure for which the set-up screens have a message and help. */
export class FlashError extends Error {
  override readonly name = 'FlashError';
  readonly code: FlashErrorCode;

  constructor(code: FlashErrorCode, options?: ErrorOptions) {
    super(`Board set-up failed with code ${code}`, options);
    this.code = code;
  }
}
