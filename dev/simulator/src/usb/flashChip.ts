const SECTOR_BYTES = 4096;
const BYTES_PER_MB = 1024 * 1024;
const WINBOND_QUAD_SPI_ID = 0x40ef;

/** NOR flash: an erase sets whole sectors to ones, and a write can only clear bits. */
export class FlashChip {
  readonly bytes: Buffer;

  constructor(sizeMb: number) {
    this.bytes = Buffer.alloc(sizeMb * BYTES_PER_MB, 0xff);
  }

  getJedecId(): number {
    return (Math.log2(this.bytes.length) << 16) | WINBOND_QUAD_SPI_ID;
  }

  read(offset: number, sizeBytes: number): Buffer {
    return this.bytes.subarray(offset, offset + sizeBytes);
  }

  erase(offset: number, sizeBytes: number): void {
    const startOffset = Math.floor(offset / SECTOR_BYTES) * SECTOR_BYTES;
    const endOffset = Math.ceil((offset + sizeBytes) / SECTOR_BYTES) * SECTOR_BYTES;
    this.bytes.fill(0xff, startOffset, endOffset);
  }

  write(offset: number, data: Uint8Array): void {
    this.bytes.set(
      data.map((byte, index) => byte & this.bytes.readUInt8(offset + index)),
      offset,
    );
  }
}
