import { v4 as generateUuid } from 'uuid';
import { saveAttachmentTombstone } from '../database/attachments';
import { saveLocalFile, setUploadState } from '../database/localFiles';
import { sanitizeFileName } from '../utils/filePaths';
import { assertFileSize } from '../utils/fileSize';
import { commitEdit, readOwnCase } from './edits';
import { createLocalFile, loadLocalFile } from './localFiles';

/** Copies `source`, a result of the document picker or the camera, to the phone and queues its upload. Returns the attachment's id. */
export const addAttachment = async (account, { caseId, source }) => {
  assertFileSize(source.sizeBytes);
  const file = { id: generateUuid(), kind: 'attachment', name: sanitizeFileName(source.name), mime: source.mime };
  await createLocalFile(account, file, async (path) => {
    const { sizeBytes } = await account.device.files.copyIn(source.uri, path);
    assertFileSize(sizeBytes);
    await commitEdit(account, async (tx) => {
      const courtCase = await readOwnCase(tx, caseId);
      await saveLocalFile(tx, { ...file, sizeBytes, caseId: courtCase.id }, 'queued');
    });
  });
  return file.id;
};

export const retryUpload = (account, { attachmentId }) => commitEdit(account, (tx) => setUploadState(tx, attachmentId, 'queued'));

/** Deletes an attachment in any upload state, offline too. */
export const deleteAttachment = async (account, { attachmentId }) => {
  await commitEdit(account, (tx) => saveAttachmentTombstone(tx, attachmentId));
  account.uploads.abortUpload(attachmentId);
};

/** Returns the path of `attachment` on the phone, after a download if necessary. `transferOptions` are `{signal, onProgress}`. */
export const loadAttachment = (account, attachment, transferOptions) =>
  loadLocalFile(account, { ...attachment, kind: 'attachment' }, () => attachment.storageKey, transferOptions);

export const loadThumbnailUri = async (account, { caseId, thumbnailKey }) => {
  const file = { id: thumbnailKey, kind: 'thumbnail', caseId, name: 'thumbnail.jpg', mime: 'image/jpeg' };
  return account.device.files.getUri(await loadLocalFile(account, file, () => thumbnailKey));
};
