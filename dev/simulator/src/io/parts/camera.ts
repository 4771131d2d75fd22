import { toBigEndian } from './bytes';
import type { Part } from './part';

const MARKERS = {
  startOfImage: 0xd8,
  quantizationTable: 0xdb,
  baselineFrame: 0xc0,
  huffmanTable: 0xc4,
  startOfScan: 0xda,
  endOfImage: 0xd9,
};

/** One code of one bit, for symbol 0: "no change" as a DC code and "end of block" as an AC code. */
const HUFFMAN_TABLE = [1, ...new Array<number>(15).fill(0), 0];
const BITS_PER_BLOCK = 2;

function createSegment(marker: number, body: number[]): number[] {
  return [0xff, marker, ...toBigEndian(body.length + 2, 2), ...body];
}

/** A valid baseline JPEG with one component, uniformly grey. */
function captureJpeg(width: number, height: number): number[] {
  const blockCount = Math.ceil(width / 8) * Math.ceil(height / 8);
  const size = [...toBigEndian(height, 2), ...toBigEndian(width, 2)];
  return [
    [0xff, MARKERS.startOfImage],
    createSegment(MARKERS.quantizationTable, [0, ...new Array<number>(64).fill(1)]),
    createSegment(MARKERS.baselineFrame, [8, ...size, 1, 1, 0x11, 0]),
    createSegment(MARKERS.huffmanTable, [0x00, ...HUFFMAN_TABLE, 0x10, ...HUFFMAN_TABLE]),
    createSegment(MARKERS.startOfScan, [1, 1, 0x00, 0, 63, 0]),
    new Array<number>(Math.ceil((blockCount * BITS_PER_BLOCK) / 8)).fill(0),
    [0xff, MARKERS.endOfImage],
  ].flat();
}

export function createCamera(pin: number): Part<'camera'> {
  return { kind: 'camera', pin, captureJpeg };
}
