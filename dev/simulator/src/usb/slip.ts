// SLIP framing, RFC 1055.

const END = 0xc0;
const ESCAPE = 0xdb;
const ESCAPED_END = 0xdc;
const ESCAPED_ESCAPE = 0xdd;

function escapeByte(byte: number): number[] {
  if (byte === END) return [ESCAPE, ESCAPED_END];
  return byte === ESCAPE ? [ESCAPE, ESCAPED_ESCAPE] : [byte];
}

export function encodeSlipFrame(packet: Uint8Array): Uint8Array {
  return Uint8Array.from([END, ...[...packet].flatMap(escapeByte), END]);
}

export class SlipDecoder {
  private pending: number[] = [];
  private isEscaped = false;

  /** Returns the packets that `bytes` completes. */
  decodeBytes(bytes: Uint8Array): Buffer[] {
    const packets: Buffer[] = [];
    for (const byte of bytes) {
      if (this.isEscaped) {
        this.pending.push(byte === ESCAPED_END ? END : ESCAPE);
      } else if (byte === END) {
        packets.push(Buffer.from(this.pending.splice(0)));
      } else if (byte !== ESCAPE) {
        this.pending.push(byte);
      }
      this.isEscaped = byte === ESCAPE;
    }
    return packets.filter((packet) => packet.length > 0);
  }
}
