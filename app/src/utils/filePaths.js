const RESERVED_CHARACTERS_PATTERN = /[\p{Cc}/\\:*?"<>|%]/gu;
const EXTENSION_PATTERN = /\.\w{1,10}$/;
// A file name is limited to 255 bytes, and one UTF-16 code unit takes up to three.
const MAX_STEM_LENGTH = 80;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Returns `name` as one path segment that every file system accepts. The extension is kept, because iOS opens a file by it. */
export const sanitizeFileName = (name) => {
  const segment = name.replace(RESERVED_CHARACTERS_PATTERN, '-').trim();
  const [extension] = segment.match(EXTENSION_PATTERN) ?? [''];
  const stem = segment.replace(EXTENSION_PATTERN, '').replace(/^[-.\s]+/, '');
  return (stem.slice(0, MAX_STEM_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, '') || 'File') + extension;
};

/** Returns the directory of all the files of an account. Sign-out removes it. */
export const getAccountDirectory = ({ storageId }) => `accounts/${storageId}`;

/** Returns the path of the file `name`, which may be any text, in `subdirectory` of the account's directory. */
export const getAccountFilePath = (account, subdirectory, name) => `${getAccountDirectory(account)}/${subdirectory}/${sanitizeFileName(name)}`;

/** Holds the PDFs and spreadsheets that the app builds. */
export const DOCUMENTS_SUBDIRECTORY = 'documents';

const getLocalFileSubdirectory = ({ id }) => `files/${id}`;

/** Each local file has its own directory, because other apps show the last segment of a path as the file's name. */
export const getLocalFileDirectory = (account, file) => `${getAccountDirectory(account)}/${getLocalFileSubdirectory(file)}`;

export const getLocalFilePath = (account, file) => getAccountFilePath(account, getLocalFileSubdirectory(file), file.name);
