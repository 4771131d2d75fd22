import { BOARD_MODELS, type BoardModel } from './boardModels';
import type { FlashChip } from './flashChip';
import type { UsbBoardOptions } from './usbBoardOptions';

const CLASSIC_SECURE_BOOT = { address: 0x3ff5a018, value: 1 << 5 };
const FLOATING_BUS_ID = 0xffffff;

/** The eFuses, and as much of the SPI controller as reading the flash chip's id needs. */
export class Registers {
  private readonly values: Record<number, number>;
  private readonly spi: BoardModel['spi'];
  private readonly flashId: number;

  constructor({ model: modelName, mac, fault }: UsbBoardOptions, flash: FlashChip) {
    const model: BoardModel = BOARD_MODELS[modelName];
    const macBytes = Buffer.from(mac, 'hex');
    this.spi = model.spi;
    this.flashId = fault === 'flash-disconnected' ? FLOATING_BUS_ID : flash.getJedecId();
    this.values = {
      ...model.registers,
      [model.macAddress]: macBytes.readUInt32BE(2),
      [model.macAddress + 4]: macBytes.readUInt16BE(0),
      [CLASSIC_SECURE_BOOT.address]: fault === 'secure-boot' ? CLASSIC_SECURE_BOOT.value : 0,
    };
  }

  read(address: number): number {
    return this.values[address] ?? 0;
  }

  write(address: number, value: number): void {
    if (address === this.spi.commandAddress) this.values[this.spi.dataAddress] = this.flashId;
    else this.values[address] = value;
  }
}
