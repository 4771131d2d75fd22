import { formatFileSize } from './formatFileSize';

test.each([
  [0, '0\u00a0B'],
  [1023, '1,023\u00a0B'],
  [1536, '1.5\u00a0KB'],
  [1024 * 1024 - 1, '1\u00a0MB'],
])('%d bytes are shown as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
