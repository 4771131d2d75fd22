export type FlashErrorCode =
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
  | 'wrong-password'
  | 'network-not-found'
  | 'join-failed'
  | 'server-unreachable'
  | 'online-timeout'
  | 'device-limit'
  | 'request-failed';

/** A failure for which the set-up screens have a message and help. */
export class FlashError extends Error {
  override readonly name = 'FlashError';
  readonly code: FlashErrorCode;

  constructor(code: FlashErrorCode, options?: ErrorOptions) {
    super(`Board set-up failed with code ${code}`, options);
    this.code = code;
  }
}
