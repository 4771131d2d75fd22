import type { I2cBus } from '../../hardware/io';
import type { DriverContext } from '../driverContext';
import { formatHexByte, toDataView } from './bytes';

/** One address on an I2C bus. Every method throws a fault when the part does not acknowledge. */
export class I2cDevice {
  constructor(
    private readonly target: { bus: I2cBus; address: number },
    private readonly context: DriverContext,
  ) {}

  write(bytes: ArrayLike<number>): void {
    this.transfer(bytes, 0);
  }

  read(byteCount: number): Uint8Array {
    return this.transfer([], byteCount);
  }

  readRegisters(firstRegister: number, byteCount: number): DataView {
    return toDataView(this.transfer([firstRegister], byteCount));
  }

  transfer(bytes: ArrayLike<number>, readCount: number): Uint8Array {
    const { bus, address } = this.target;
    const response = bus.transfer(address, new Uint8Array(bytes), readCount);
    if (response) return response;
    throw this.context.createFault('i2c-part-missing', { address: `0x${formatHexByte(address)}` });
  }
}
