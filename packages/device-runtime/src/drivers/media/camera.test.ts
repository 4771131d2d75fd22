import { wirePeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const CAMERA = `lens = camera(
  sda: 4, scl: 5, xclk: 15, pclk: 13, vsync: 6, href: 7,
  d0: 11, d1: 9, d2: 8, d3: 10, d4: 12, d5: 18, d6: 17, d7: 16, resolution: "320x240"
)`;
const SAVE_LINE = 'lens.save_photo("door.jpg")';
const PREVIOUS_PHOTO = Uint8Array.of(1, 2, 3);

function wireCamera(captureJpeg) {
  const bench = wirePeripherals(CAMERA);
  bench.io.attachPart('lens', { kind: 'camera', pin: 4, captureJpeg });
  bench.files.write('door.jpg', PREVIOUS_PHOTO);
  return bench;
}

test('a photo of several chunks replaces the previous file', async () => {
  const jpeg = Array.from({ length: 5000 }, (_, index) => index % 251);
  const bench = wireCamera(() => jpeg);
  await bench.runLine(SAVE_LINE);
  expect([...bench.files.read('door.jpg')]).toEqual(jpeg);
});

test('a photo has the declared resolution', async () => {
  const bench = wireCamera((width, height) => [...Buffer.from(`${width}x${height}`)]);
  await bench.runLine(SAVE_LINE);
  expect(await bench.runLine('read_file("door.jpg")')).toBe('320x240');
});

test.each([
  ['a missing camera', () => undefined, 'part-missing'],
  ['a full disk', () => Array(1024 * 1024).fill(0), 'disk-full'],
])('%s is an error that leaves only the previous photo', async (_cause, captureJpeg, code) => {
  const bench = wireCamera(captureJpeg);
  await expect(bench.runLine(SAVE_LINE)).rejects.toThrow(code);
  expect(bench.files.listPaths().map((path) => bench.files.read(path))).toEqual([PREVIOUS_PHOTO]);
});
