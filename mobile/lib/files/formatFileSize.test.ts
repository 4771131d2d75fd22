import { formatFileSize } from './formatFileSize';

test.each([
  [0, '0 B'],
  [1023, '1,023 B'],
  [1536, '1.5 KB'],
  [1024 * 1024 - 1, '1 MB'],
])('%d bytes are shown as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
