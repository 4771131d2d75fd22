import { expect, test } from 'vitest';
import { decodeRpcMessage, encodePacket, PacketDecoder, PacketType } from './packets';

const PACKET = encodePacket(PacketType.command, [2, 0]);
const DECODED = { type: PacketType.command, data: Uint8Array.of(2, 0), hasValidChecksum: true };

test('finds a packet among boot messages', () => {
  const bytes = Buffer.concat([
    Buffer.from('ESP-ROM IMPR'),
    PACKET.subarray(1),
    Buffer.from('log'),
  ]);
  expect(new PacketDecoder().decodeBytes(bytes)).toEqual([DECODED]);
});

test('decodes a packet that arrives one byte at a time', () => {
  const decoder = new PacketDecoder();
  expect([...PACKET].flatMap((byte) => decoder.decodeBytes(Uint8Array.of(byte)))).toEqual([
    DECODED,
  ]);
});

test('flags a wrong checksum', () => {
  const [packet] = new PacketDecoder().decodeBytes(PACKET.with(-2, 0));
  expect(packet.hasValidChecksum).toBe(false);
});

test('rejects a message whose field is longer than its data', () => {
  expect(decodeRpcMessage(Uint8Array.of(1, 2, 9, 65))).toBeNull();
});
