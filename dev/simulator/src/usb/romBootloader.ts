import { createHash } from 'node:crypto';
import { constants, inflateSync } from 'node:zlib';
import { BOARD_MODELS, type BoardModel } from './boardModels';
import type { FlashChip } from './flashChip';
import { Registers } from './registers';
import { encodeSlipFrame, SlipDecoder } from './slip';
import type { UsbBoardOptions } from './usbBoardOptions';

export const ROM_BAUD_RATE = 115_200;

const Opcode = {
  memoryBegin: 0x05,
  memoryEnd: 0x06,
  memoryData: 0x07,
  sync: 0x08,
  writeRegister: 0x09,
  readRegister: 0x0a,
  changeBaudRate: 0x0f,
  deflateBegin: 0x10,
  deflateData: 0x11,
  deflateEnd: 0x12,
  flashMd5: 0x13,
  getSecurityInfo: 0x14,
};

const ErrorCode = { invalidMessage: 0x05, invalidChecksum: 0x07 };

const HEADER_BYTES = 8;
const BLOCK_HEADER_BYTES = 16;
const CHECKSUM_SEED = 0xef;
const SYNC_RESPONSE_COUNT = 8;
const ROM_SYNC_VALUE = 0x20120707;
const SECURE_BOOT_FLAG = 1;
const FLASH_WRITE_BYTES_PER_MS = 120;

interface Command {
  opcode: number;
  checksum: number;
  data: Buffer;
}

interface Response {
  value?: number;
  data?: Uint8Array;
  errorCode?: number;
}

function hasValidChecksum({ checksum, data }: Command): boolean {
  const block = data.subarray(BLOCK_HEADER_BYTES);
  return block.reduce((result, byte) => result ^ byte, CHECKSUM_SEED) === checksum;
}

/**
 * Espressif's serial bootloader protocol. Uploaded code is not executed: after MEM_END the
 * bootloader behaves as the flasher stub, and only the stub writes to the flash.
 */
export class RomBootloader {
  baudRate = ROM_BAUD_RATE;
  writtenBlockCount = 0;
  private readonly decoder = new SlipDecoder();
  private readonly registers: Registers;
  private isStubRunning = false;
  private transfer = { offset: 0, blocks: [] as Buffer[], writtenBytes: 0 };

  constructor(
    private readonly options: UsbBoardOptions,
    private readonly flash: FlashChip,
    private readonly sendBytes: (bytes: Uint8Array) => void,
  ) {
    this.registers = new Registers(options, flash);
  }

  receiveBytes(bytes: Uint8Array): void {
    for (const packet of this.decoder.decodeBytes(bytes)) {
      const data = packet.subarray(HEADER_BYTES);
      const isCommand = packet.length >= HEADER_BYTES && packet.readUInt16LE(2) === data.length;
      if (!isCommand) continue;
      this.runCommand({ opcode: packet.readUInt8(1), checksum: packet.readUInt32LE(4), data });
    }
  }

  private runCommand(command: Command): void {
    const { opcode, data } = command;
    const hasBlock = opcode === Opcode.memoryData || opcode === Opcode.deflateData;
    if (hasBlock && !hasValidChecksum(command)) {
      return this.sendResponse(opcode, { errorCode: ErrorCode.invalidChecksum });
    }
    switch (opcode) {
      case Opcode.sync:
        return this.sendSyncResponses();
      case Opcode.readRegister:
        return this.sendResponse(opcode, { value: this.registers.read(data.readUInt32LE(0)) });
      case Opcode.writeRegister:
        this.registers.write(data.readUInt32LE(0), data.readUInt32LE(4));
        return this.sendResponse(opcode);
      case Opcode.getSecurityInfo:
        return this.sendResponse(opcode, this.getSecurityInfo());
      case Opcode.memoryBegin:
      case Opcode.memoryData:
        return this.sendResponse(opcode);
      case Opcode.memoryEnd:
        this.sendResponse(opcode);
        this.isStubRunning = true;
        return this.sendBytes(encodeSlipFrame(Buffer.from('OHAI')));
      case Opcode.changeBaudRate:
        this.sendResponse(opcode);
        this.baudRate = data.readUInt32LE(0);
        return;
      default:
        if (this.isStubRunning) return this.runStubCommand(command);
        return this.sendResponse(opcode, { errorCode: ErrorCode.invalidMessage });
    }
  }

  private runStubCommand({ opcode, data }: Command): void {
    switch (opcode) {
      case Opcode.deflateBegin:
        this.transfer = { offset: data.readUInt32LE(12), blocks: [], writtenBytes: 0 };
        this.flash.erase(this.transfer.offset, data.readUInt32LE(0));
        return this.sendResponse(opcode);
      case Opcode.deflateData:
        return this.writeBlock(data.subarray(BLOCK_HEADER_BYTES));
      case Opcode.deflateEnd:
        return this.sendResponse(opcode);
      case Opcode.flashMd5: {
        const region = this.flash.read(data.readUInt32LE(0), data.readUInt32LE(4));
        return this.sendResponse(opcode, { data: createHash('md5').update(region).digest() });
      }
      default:
        return this.sendResponse(opcode, { errorCode: ErrorCode.invalidMessage });
    }
  }

  /** The blocks of a transfer form one zlib stream. */
  private writeBlock(block: Buffer): void {
    const { transfer } = this;
    transfer.blocks.push(block);
    const stream = Buffer.concat(transfer.blocks);
    const inflated = inflateSync(stream, { finishFlush: constants.Z_SYNC_FLUSH });
    const newBytes = inflated.subarray(transfer.writtenBytes);
    if (this.options.fault === 'flash-worn') newBytes.writeUInt8(newBytes.readUInt8(0) ^ 1);
    this.flash.write(transfer.offset + transfer.writtenBytes, newBytes);
    transfer.writtenBytes = inflated.length;
    this.writtenBlockCount += 1;
    const durationMs = newBytes.length / FLASH_WRITE_BYTES_PER_MS;
    setTimeout(() => this.sendResponse(Opcode.deflateData), durationMs);
  }

  private getSecurityInfo(): Response {
    const { chipId }: BoardModel = BOARD_MODELS[this.options.model];
    if (chipId === undefined) return { errorCode: ErrorCode.invalidMessage };
    const data = Buffer.alloc(20);
    data.writeUInt32LE(this.options.fault === 'secure-boot' ? SECURE_BOOT_FLAG : 0, 0);
    data.writeUInt32LE(chipId, 12);
    return { data };
  }

  private sendSyncResponses(): void {
    for (let index = 0; index < SYNC_RESPONSE_COUNT; index++) {
      this.sendResponse(Opcode.sync, { value: this.isStubRunning ? 0 : ROM_SYNC_VALUE });
    }
  }

  /** The ROM ends a response with four status bytes, and the stub with two. */
  private sendResponse(opcode: number, response: Response = {}): void {
    const { value = 0, data = Buffer.alloc(0), errorCode } = response;
    const status = Buffer.alloc(this.isStubRunning ? 2 : 4);
    if (errorCode) status.set([1, errorCode]);
    const header = Buffer.alloc(HEADER_BYTES);
    header.set([1, opcode]);
    header.writeUInt16LE(data.length + status.length, 2);
    header.writeUInt32LE(value, 4);
    this.sendBytes(encodeSlipFrame(Buffer.concat([header, data, status])));
  }
}
