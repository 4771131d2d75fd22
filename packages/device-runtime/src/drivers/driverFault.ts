import { type DriverFaultCode, RuntimeError } from '@tinwire/language/board';

/** A failure of the hardware. The script runner retries a read that throws one. */
export class DriverFault extends RuntimeError<DriverFaultCode> {}
