import { formatFileSize, formatTransferredSize } from './fileSize';

it.each([
  [12, '1 KB'],
  [655360, '640 KB'],
  [26214400, '25.0 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

it('formats the transferred part in the unit of the whole', () => {
  expect(formatTransferredSize(0.05, 8388608)).toBe('0.4 of 8.0 MB');
});
