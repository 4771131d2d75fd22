/** Improv Wi-Fi Serial, version 1: https://www.improv-wifi.com/serial/ */

export const PacketType = { state: 0x01, error: 0x02, command: 0x03, result: 0x04 } as const;

export const ImprovState = { ready: 0x02, provisioning: 0x03, provisioned: 0x04 } as const;

/** Values from 0xf0 are Tinwire's own. */
export const ImprovCommand = {
  setWifi: 0x01,
  getState: 0x02,
  getInfo: 0x03,
  scanNetworks: 0x04,
  setServer: 0xf0,
} as const;

/** Values from 0xf0 are Tinwire's own. */
export const ImprovError = {
  none: 0x00,
  invalidPacket: 0x01,
  unknownCommand: 0x02,
  unableToConnect: 0x03,
  wrongPassword: 0xf0,
  networkNotFound: 0xf1,
  serverUnreachable: 0xf2,
} as const;

/** A bit of the one-byte third field of `setServer`. */
export const STOP_SCRIPT_FLAG = 0x01;

const PROTOCOL_VERSION = 1;
const PREFIX = [...[...'IMPROV'].map((character) => character.charCodeAt(0)), PROTOCOL_VERSION];
const HEADER_LENGTH = PREFIX.length + 2;
const MAX_DATA_LENGTH = 255;
const LINE_FEED = 0x0a;

export interface Packet {
  type: number;
  data: Uint8Array;
  hasValidChecksum: boolean;
}

/** The data of a command or result packet. */
export interface RpcMessage {
  command: number;
  fields: Uint8Array[];
}

function computeChecksum(bytes: number[]): number {
  return bytes.reduce((sum, byte) => sum + byte, 0) & 0xff;
}

/** Line feeds separate the packet from log output on the same line. */
export function encodePacket(type: number, data: number[]): Uint8Array {
  if (data.length > MAX_DATA_LENGTH) {
    throw new RangeError(`data must have at most ${MAX_DATA_LENGTH} bytes, got ${data.length}`);
  }
  const bytes = [...PREFIX, type, data.length, ...data];
  return Uint8Array.from([LINE_FEED, ...bytes, computeChecksum(bytes), LINE_FEED]);
}

export function encodeRpcMessage({ command, fields }: RpcMessage): number[] {
  const body = fields.flatMap((field) => [field.length, ...field]);
  return [command, body.length, ...body];
}

/** Returns null when a length byte disagrees with the data. */
export function decodeRpcMessage(data: Uint8Array): RpcMessage | null {
  const [command, bodyLength] = data;
  if (command === undefined || bodyLength !== data.length - 2) return null;
  const fields: Uint8Array[] = [];
  let offset = 2;
  while (offset < data.length) {
    const endOffset = offset + 1 + (data[offset] ?? 0);
    if (endOffset > data.length) return null;
    fields.push(data.slice(offset + 1, endOffset));
    offset = endOffset;
  }
  return { command, fields };
}

/** Finds packets in a serial stream that also carries boot messages and logs. */
export class PacketDecoder {
  private pending: number[] = [];

  decodeBytes(bytes: Uint8Array): Packet[] {
    const packets: Packet[] = [];
    for (const byte of bytes) {
      const packet = this.decodeByte(byte);
      if (packet) packets.push(packet);
    }
    return packets;
  }

  private decodeByte(byte: number): Packet | null {
    const { pending } = this;
    if (pending.length < PREFIX.length && byte !== PREFIX[pending.length]) {
      this.pending = byte === PREFIX[0] ? [byte] : [];
      return null;
    }
    const [type = 0, dataLength = 0] = pending.slice(PREFIX.length, HEADER_LENGTH);
    if (pending.length < HEADER_LENGTH + dataLength) {
      pending.push(byte);
      return null;
    }
    this.pending = [];
    return {
      type,
      data: Uint8Array.from(pending.slice(HEADER_LENGTH)),
      hasValidChecksum: byte === computeChecksum(pending),
    };
  }
}
