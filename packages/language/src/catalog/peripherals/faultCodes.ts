/** Failures of the hardware. Each has the parameter `name`, the peripheral's name in the script. */
export type DriverFaultCode =
  | 'peripheral-unavailable'
  | 'part-missing'
  | 'i2c-part-missing'
  | 'wrong-part'
  | 'part-checksum-mismatch'
  | 'invalid-reading'
  | 'humidity-unsupported'
  | 'thermocouple-open'
  | 'thermocouple-shorted'
  | 'multiple-probes';

/** Mistakes in a script that only a driver can find. Repeating the call does not help. */
export type DriverErrorCode = 'invalid-byte' | 'invalid-color' | 'unsupported-audio';
