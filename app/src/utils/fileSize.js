const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;

class FileSizeError extends Error {
  constructor(sizeBytes) {
    super(`file sizeBytes=${sizeBytes} is not between 1 and MAX_FILE_BYTES=${MAX_FILE_BYTES}`);
    this.name = 'FileSizeError';
    this.detail = sizeBytes === 0 ? 'This file is empty.' : `This file is larger than ${MAX_FILE_MEGABYTES} MB.`;
  }
}

/** Throws if the server would reject a file of `sizeBytes`. An unknown size, null, passes. */
export const assertFileSize = (sizeBytes) => {
  if (sizeBytes === 0 || sizeBytes > MAX_FILE_BYTES) throw new FileSizeError(sizeBytes);
};

const formatAmount = (byteCount, totalBytes) => (totalBytes < MEGABYTE ? Math.ceil(byteCount / KILOBYTE) : (byteCount / MEGABYTE).toFixed(1));

/** "640 KB", "8.2 MB" */
export const formatFileSize = (sizeBytes) => `${formatAmount(sizeBytes, sizeBytes)} ${sizeBytes < MEGABYTE ? 'KB' : 'MB'}`;

/** "5.1 of 8.2 MB". `progress` runs from 0 to 1. */
export const formatTransferredSize = (progress, sizeBytes) => `${formatAmount(progress * sizeBytes, sizeBytes)} of ${formatFileSize(sizeBytes)}`;
