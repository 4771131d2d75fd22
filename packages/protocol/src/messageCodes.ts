// The codes of a CodedMessage that are not part of the language. The reference package has their texts.

export type FileErrorCode =
  | 'disk-full'
  | 'file-not-found'
  | 'file-exists'
  | 'invalid-path'
  | 'limit-reached'
  | 'script-active';

/** What a board reports about itself. */
export type DeviceMessageCode =
  | FileErrorCode
  | 'alerts-dropped'
  | 'board-crashed'
  | 'device-busy'
  | 'device-timeout'
  | 'firmware-interrupted'
  | 'firmware-invalid'
  | 'firmware-no-reconnect'
  | 'firmware-signature-invalid'
  | 'firmware-too-large'
  | 'firmware-wrong-build'
  | 'internal-error'
  | 'lines-dropped'
  | 'no-script'
  | 'points-dropped'
  | 'script-crashed'
  | 'script-exceeds-memory'
  | 'script-rolled-back'
  | 'script-started'
  | 'script-stopped'
  | 'transfer-failed'
  | 'unsupported-request';

/** Why the server refused data from a board. Each reaches the board's terminal as a message. */
export type RefusalCode =
  | 'protocol-unsupported'
  | 'frame-invalid'
  | 'frame-rate-exceeded'
  | 'point-rate-exceeded'
  | 'alert-rate-exceeded'
  | 'line-rate-exceeded'
  | 'point-too-old'
  | 'point-type-mismatch'
  | 'point-out-of-range'
  | 'tile-limit-reached';
