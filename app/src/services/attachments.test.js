import { createTestAccount } from '../../test/account';
import { buildAttachment, buildCase } from '../../test/factories';
import { acceptDownloads, buildPickedFile, listFileNames } from '../../test/files';
import { addAttachment, loadAttachment } from './attachments';
import { getErrorMessage } from './errorMessages';

const ATTACHMENT = buildAttachment({ caseId: 'case-1' });

const createAccount = () => createTestAccount({ cases: [buildCase({ attachments: [ATTACHMENT] })] });

it.each([
  [26214401, 'This file is larger than 25 MB.'],
  [0, 'This file is empty.'],
])('rejects a file of %i bytes before copying it', async (sizeBytes, detail) => {
  const account = await createAccount();

  await expect(addAttachment(account, { caseId: 'case-1', source: buildPickedFile({ sizeBytes }) })).rejects.toMatchObject({ detail });

  expect(account.device.files.copyIn).not.toHaveBeenCalled();
});

it('removes the copy of an oversized file whose size the picker did not report', async () => {
  const account = await createAccount();
  const { files } = account.device;
  files.copyIn.mockImplementation((uri, path) => files.write(path, uri).then(() => ({ sizeBytes: 26214401 })));

  await expect(addAttachment(account, { caseId: 'case-1', source: buildPickedFile({ sizeBytes: null }) })).rejects.toThrow('sizeBytes=26214401');

  expect(listFileNames(account.device)).toEqual([]);
});

it('keeps a file named ../../x inside its own directory', async () => {
  const account = await createAccount();

  const attachmentId = await addAttachment(account, { caseId: 'case-1', source: buildPickedFile({ name: '../../x' }) });

  expect([...account.device.files.contents.keys()]).toEqual([`accounts/user-1/files/${attachmentId}/x`]);
});

it('downloads an attachment once', async () => {
  const account = await createAccount();
  acceptDownloads(account.device);
  await loadAttachment(account, ATTACHMENT);

  const path = await loadAttachment(account, ATTACHMENT);

  expect(path).toBe('accounts/user-1/files/attachment-1/Plaint.pdf');
  expect(account.device.files.download).toHaveBeenCalledTimes(1);
});

it('reports a full disk during a download as such', async () => {
  const account = await createAccount();
  account.device.files.download.mockRejectedValue(new Error('write failed: ENOSPC'));

  const message = await loadAttachment(account, ATTACHMENT).catch(getErrorMessage);

  expect(message).toBe('This phone’s storage is full, so nothing was saved. Free some space and try again.');
});
