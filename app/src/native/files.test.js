import { copyFile, writeFile } from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import { files } from './files';
import { fileTransfers } from './fileTransfers';

const mockDisk = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/private/var/tmp/',
  mkdir: jest.fn(),
  exists: async (path) => mockDisk.has(path),
  stat: async (path) => ({ size: mockDisk.get(path).length }),
  readFile: async (path) => mockDisk.get(path),
  writeFile: jest.fn(async (path, content) => mockDisk.set(path, content)),
  copyFile: jest.fn(async (source, destination) => mockDisk.set(destination, 'copy')),
  unlink: async (path) => {
    if (!mockDisk.delete(path)) throw new Error('ENOENT');
  },
  moveFile: async (source, destination) => {
    if (mockDisk.has(destination)) throw new Error('EEXIST');
    mockDisk.set(destination, mockDisk.get(source)).delete(source);
  },
}));
jest.mock('react-native-blob-util', () => ({ config: jest.fn(), fetch: jest.fn(), wrap: (path) => `wrapped:${path}` }));

const TRANSFER = { url: 'https://api.example.com/files', path: 'a.pdf', name: 'a.pdf', mime: 'application/pdf' };

const getDiskContents = () => Object.fromEntries(mockDisk);

/** Returns a task like the library's. It reports `progress`, then settles with `status` or `error`, or stays pending without either. */
const createTask = ({ status, body, error, progress = [0, -1] }) => {
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (error) reject(error);
    if (status) resolve({ info: () => ({ status }), text: () => body });
  });
  const reportProgress = (listener) => {
    listener(...progress);
    return task;
  };
  return Object.assign(task, { cancel, progress: reportProgress, uploadProgress: reportProgress });
};

const mockDownload = (outcome) =>
  BlobUtil.config.mockImplementation(({ path }) => {
    mockDisk.set(path, outcome.body);
    return { fetch: () => createTask(outcome) };
  });

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
});

describe('files', () => {
  it.each(['../../x', 'a/../../x', '/etc/x', ''])('rejects the path "%s"', async (path) => {
    await expect(files.remove(path)).rejects.toThrow('must be relative');
  });

  it('ignores the removal of a missing file', async () => {
    await expect(files.remove('a.txt')).resolves.toBeUndefined();
  });

  it.each(['file:///var/tmp/photo.jpg', 'file:///private/var/tmp/Inbox/a.pdf'])('removes the temporary source %s after copying it', async (uri) => {
    mockDisk.set(uri, 'source');

    await files.copyIn(uri, 'a');

    expect(getDiskContents()).toEqual({ '/documents/files/a': 'copy' });
  });

  it('keeps a source outside the temporary directory', async () => {
    mockDisk.set('file:///storage/a.pdf', 'source');

    await files.copyIn('file:///storage/a.pdf', 'a');

    expect(getDiskContents()).toEqual({ 'file:///storage/a.pdf': 'source', '/documents/files/a': 'copy' });
  });

  it('replaces an existing file', async () => {
    await files.write('a.txt', 'old');

    await files.write('a.txt', 'new');

    expect(getDiskContents()).toEqual({ '/documents/files/a.txt': 'new' });
  });

  it('keeps the existing file when a write fails', async () => {
    await files.write('a.txt', 'old');
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(files.write('a.txt', 'new')).rejects.toThrow('ENOSPC');

    expect(getDiskContents()).toEqual({ '/documents/files/a.txt': 'old' });
  });

  it.each([
    ['file:///inbox/Sale%20deed.pdf', 'file:///inbox/Sale deed.pdf'],
    ['content://documents/primary%3Adeed.pdf', 'content://documents/primary%3Adeed.pdf'],
  ])('copies %s from %s', async (uri, expectedSource) => {
    await files.copyIn(uri, 'a.pdf');

    expect(copyFile).toHaveBeenCalledWith(expectedSource, expect.any(String));
  });

  it('encodes the file name in a URI', async () => {
    await expect(files.getUri('case/50% #1.jpg')).resolves.toBe('file:///documents/files/case/50%25%20%231.jpg');
  });
});

describe('upload', () => {
  it('sends the fields and the file, with its name escaped', async () => {
    BlobUtil.fetch.mockReturnValue(createTask({ status: 201 }));

    await fileTransfers.upload({ ...TRANSFER, name: 'a"\r\n.pdf', fields: { dryRun: true } });

    expect(BlobUtil.fetch.mock.calls[0][3]).toEqual([
      { name: 'dryRun', data: 'true' },
      { name: 'file', filename: 'a%22%0D%0A.pdf', type: 'application/pdf', data: 'wrapped:/documents/files/a.pdf' },
    ]);
  });

  it('returns the status and body of a rejection', async () => {
    BlobUtil.fetch.mockReturnValue(createTask({ status: 413, body: 'too large' }));

    await expect(fileTransfers.upload(TRANSFER)).resolves.toEqual({ status: 413, body: 'too large' });
  });

  it('returns null when aborted', async () => {
    const controller = new AbortController();
    BlobUtil.fetch.mockReturnValue(createTask({}));
    const upload = fileTransfers.upload({ ...TRANSFER, signal: controller.signal });

    controller.abort();

    await expect(upload).resolves.toBeNull();
  });
});

describe('download', () => {
  it('saves a complete response', async () => {
    mockDownload({ status: 200, body: '%PDF' });

    await fileTransfers.download(TRANSFER);

    expect(getDiskContents()).toEqual({ '/documents/files/a.pdf': '%PDF' });
  });

  it('returns an error body instead of saving it', async () => {
    mockDownload({ status: 404, body: 'not found' });

    const response = await fileTransfers.download(TRANSFER);

    expect(response).toEqual({ status: 404, body: 'not found' });
    expect(getDiskContents()).toEqual({});
  });

  it('leaves no partial file after a network error', async () => {
    mockDownload({ error: new Error('Download interrupted.'), body: '%P' });

    await expect(fileTransfers.download(TRANSFER)).rejects.toThrow('Download interrupted.');

    expect(getDiskContents()).toEqual({});
  });

  it.each([
    [[50, 200], [[0.25]]],
    [[50, -1], []],
  ])('reports the byte counts %j as the progress calls %j', async (progress, expectedCalls) => {
    const onProgress = jest.fn();
    mockDownload({ status: 200, progress });

    await fileTransfers.download({ ...TRANSFER, onProgress });

    expect(onProgress.mock.calls).toEqual(expectedCalls);
  });
});
