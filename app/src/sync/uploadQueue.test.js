import { waitFor } from '@testing-library/react-native';
import { createTestAccount, storeCases } from '../../test/account';
import { buildAttachment, buildCase } from '../../test/factories';
import { buildCasePage } from '../../test/fakeApi';
import { acceptDownloads, acceptUploads, attachFile, listFileNames, stallUploads } from '../../test/files';
import { listCaseAttachments } from '../database/attachments';
import { deleteAttachment, loadAttachment } from '../services/attachments';
import { addCaseByCnr, deleteCase } from '../services/cases';
import { saveNote } from '../services/notes';
import { applyCasePage } from './pullChanges';
import { pruneLocalFiles } from './pruneLocalFiles';

const CASE_WITH_FILE = buildCase({ attachments: [buildAttachment()] });

const syncOnline = ({ sync }) => {
  sync.setOnline(true);
  return sync.syncNow();
};

const waitForUploadStates = ({ database }, expectedStates) =>
  waitFor(async () => {
    const attachments = await listCaseAttachments(database, { caseId: 'case-1' });
    expect(attachments.map(({ uploadState }) => uploadState)).toEqual(expectedStates);
  });

const createAccountWithQueuedFile = async () => {
  const account = await createTestAccount({ cases: [buildCase()] });
  return { account, upload: account.device.files.upload, attachmentId: await attachFile(account) };
};

const createAccountWithStalledUpload = async () => {
  const { account, upload, attachmentId } = await createAccountWithQueuedFile();
  stallUploads(account.device);
  await syncOnline(account);
  await waitFor(() => expect(account.uploads.getProgress(attachmentId)).toBe(0.5));
  return { account, attachmentId, signal: upload.mock.calls[0][0].signal };
};

const createAccountWithDownloadedFile = async () => {
  const account = await createTestAccount({ cases: [CASE_WITH_FILE] });
  acceptDownloads(account.device);
  await loadAttachment(account, buildAttachment({ caseId: 'case-1' }));
  return account;
};

describe('uploading', () => {
  it('sends a queued file with its id and the session token', async () => {
    const { account, upload, attachmentId } = await createAccountWithQueuedFile();
    acceptUploads(account.device);

    await syncOnline(account);

    await waitForUploadStates(account, ['uploaded']);
    const expectedRequest = { url: 'https://api.peshi.test/cases/case-1/files', fields: { id: attachmentId } };
    expect(upload.mock.calls).toMatchObject([[{ ...expectedRequest, headers: { Authorization: 'Bearer token-1' } }]]);
  });

  it('sends an edit while an upload is stalled', async () => {
    const { account } = await createAccountWithStalledUpload();

    await saveNote(account, { caseId: 'case-1', hearingDate: '2026-11-24', text: 'Bring the deed' });
    await account.sync.requestSync();

    expect(account.fakeApi.listWrites()).toMatchObject([{ route: 'PUT /cases/case-1/notes/2026-11-24' }]);
  });

  it('keeps a file queued when the phone goes offline during its upload', async () => {
    const { account, attachmentId } = await createAccountWithStalledUpload();

    account.sync.setOnline(false);

    await waitFor(() => expect(account.uploads.getProgress(attachmentId)).toBeNull());
    await waitForUploadStates(account, ['queued']);
  });

  it.each([
    [502, 'uploaded'],
    [401, 'uploaded'],
    [413, 'failed'],
  ])('leaves a file that got status %i in state %s after the next sync', async (status, expectedState) => {
    const { account, upload } = await createAccountWithQueuedFile();
    upload.mockResolvedValue({ status, body: '<html>' });
    await syncOnline(account);
    await waitForUploadStates(account, ['failed']);
    acceptUploads(account.device);

    await attachFile(account);

    await waitForUploadStates(account, ['uploaded', expectedState]);
  });

  it('sends a file to the existing case that its queued case turns out to be', async () => {
    const account = await createTestAccount();
    await attachFile(account, await addCaseByCnr(account, { cnr: 'KAZZ010004482022' }));
    account.fakeApi.setResponse('POST /cases', { data: buildCase() });
    acceptUploads(account.device);

    await syncOnline(account);

    await waitForUploadStates(account, ['uploaded']);
    expect(account.device.files.upload.mock.calls).toMatchObject([[{ url: 'https://api.peshi.test/cases/case-1/files' }]]);
  });

  it('skips a file until the server has created its case', async () => {
    const account = await createTestAccount({ cases: [buildCase()] });
    await attachFile(account, await addCaseByCnr(account, { cnr: 'KAZZ010009992024' }));
    await attachFile(account);
    account.fakeApi.setResponse('POST /cases', { status: 503 });
    acceptUploads(account.device);

    await syncOnline(account);

    await waitForUploadStates(account, ['uploaded']);
    expect(account.device.files.upload).toHaveBeenCalledTimes(1);
  });
});

describe('cancelling', () => {
  it('aborts the transfer and removes the file', async () => {
    const { account, attachmentId, signal } = await createAccountWithStalledUpload();

    await deleteAttachment(account, { attachmentId });

    expect(signal.aborted).toBe(true);
    await waitFor(() => expect(listFileNames(account.device)).toEqual([]));
  });

  it('deletes a cancelled upload that the server completed', async () => {
    const { account, attachmentId } = await createAccountWithStalledUpload();
    await deleteAttachment(account, { attachmentId });
    await storeCases(account, [buildCase({ attachments: [buildAttachment({ id: attachmentId })] })]);

    await syncOnline(account);

    await waitFor(() => expect(account.fakeApi.listWrites()[0]).toMatchObject({ route: 'DELETE /files/key-1' }));
  });
});

describe('after a restore of the server', () => {
  const restoreServer = ({ fakeApi }, restoredCase) => {
    const page = buildCasePage({ cases: [restoredCase], cursor: 'cursor-2' });
    fakeApi.setResponse('GET /cases', ({ params }) => (params.since === 'cursor-1' ? { status: 410 } : { data: page }));
    fakeApi.setResponse('POST /cases', { data: restoredCase });
  };

  it('uploads a file whose attachment the server lost', async () => {
    const account = await createAccountWithDownloadedFile();
    restoreServer(account, buildCase());
    acceptUploads(account.device);

    await syncOnline(account);

    await waitForUploadStates(account, ['uploaded']);
    expect(account.device.files.upload.mock.calls).toMatchObject([[{ fields: { id: 'attachment-1' }, name: 'Plaint.pdf' }]]);
  });

  it.each([
    [200, 0],
    [404, 1],
  ])('answers status %i for the bytes of a listed attachment with %i uploads', async (status, expectedUploadCount) => {
    const account = await createAccountWithDownloadedFile();
    restoreServer(account, CASE_WITH_FILE);
    account.fakeApi.setResponse('HEAD /files/key-1', { status });
    acceptUploads(account.device);

    await syncOnline(account);

    await waitForUploadStates(account, ['done']);
    expect(account.device.files.upload).toHaveBeenCalledTimes(expectedUploadCount);
  });
});

describe('pruning', () => {
  it.each([
    ['another phone deletes it', (account) => storeCases(account, [buildCase()])],
    ['its case is deleted offline', (account) => deleteCase(account, { caseId: 'case-1' })],
    ['a pull removes its case', ({ database }) => applyCasePage(database, buildCasePage({ removedCaseIds: ['case-1'] }))],
  ])('removes a downloaded file when %s', async (description, removeRecord) => {
    const account = await createAccountWithDownloadedFile();

    await removeRecord(account);

    await waitFor(() => expect(listFileNames(account.device)).toEqual([]));
  });

  it.each([
    ['removes the built documents when a pull removes a case', { removedCaseIds: ['case-1'] }, []],
    ['keeps the built documents when a pull only changes a case', { cases: [buildCase()] }, ['Report.pdf']],
  ])('%s', async (description, pageFields, expectedFileNames) => {
    const account = await createTestAccount({ cases: [buildCase()] });
    await account.device.files.write('accounts/user-1/documents/case-report/Report.pdf', '%PDF-');

    await applyCasePage(account.database, buildCasePage(pageFields));
    await pruneLocalFiles(account);

    expect(listFileNames(account.device)).toEqual(expectedFileNames);
  });

  it('keeps an unsent file when a pull brings its case without it', async () => {
    const { account } = await createAccountWithQueuedFile();
    await storeCases(account, [buildCase()]);

    await pruneLocalFiles(account);

    expect(listFileNames(account.device)).toEqual(['Deed.pdf']);
  });

  it('removes an unsent file once the server has deleted its case', async () => {
    const { account } = await createAccountWithQueuedFile();
    await deleteCase(account, { caseId: 'case-1' });
    account.fakeApi.setResponse('DELETE /cases/case-1', { status: 204 });

    await syncOnline(account);

    await waitFor(() => expect(listFileNames(account.device)).toEqual([]));
  });
});

it('does not make the lists of files query again when no file has changed', async () => {
  const account = await createTestAccount();
  const listener = jest.fn();
  account.database.subscribe(['local_files'], listener);

  await pruneLocalFiles(account);

  expect(listener).not.toHaveBeenCalled();
});
