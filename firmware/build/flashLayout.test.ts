import { expect, test } from 'vitest';
import { readPartitions } from './flashLayout';

const partitions = readPartitions();
const slots = partitions.filter(({ type }) => type === 'app');
const getEnd = ({ offset, sizeBytes }) => offset + sizeBytes;

test('starts each partition where the partition table or the previous partition ends', () => {
  const offsets = partitions.map(({ offset }) => offset);
  expect(offsets).toEqual([0x9000, ...partitions.slice(0, -1).map(getEnd)]);
});

test.each([
  ['data', 4],
  ['app', 64],
])('aligns each %s partition to %i KB', (type, alignmentKb) => {
  const isMisaligned = (partition) =>
    partition.type === type && partition.offset % (alignmentKb * 1024) !== 0;
  expect(partitions.filter(isMisaligned)).toEqual([]);
});

test('has two app slots of the same size', () => {
  expect(slots.map(({ sizeBytes }) => sizeBytes)).toEqual([slots[0].sizeBytes, slots[0].sizeBytes]);
});

test('leaves at least 256 KB of a 4 MB flash for files after ota_1', () => {
  expect(partitions.at(-1).name).toBe('ota_1');
  expect(4 * 1024 * 1024 - getEnd(partitions.at(-1))).toBeGreaterThanOrEqual(256 * 1024);
});
