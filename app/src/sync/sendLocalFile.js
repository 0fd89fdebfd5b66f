import { hasStoredFile, postAttachment, postJudgmentPdf } from '../api/files';
import { findServerAttachment } from '../database/attachments';
import { setUploadState } from '../database/localFiles';
import { getLocalFilePath } from '../utils/filePaths';
import { isTemporaryFailure } from './flushOutbox';

const MISSING_FILE_REJECTION = 'This file is no longer on this phone. Add it again.';

const postUnlessStored = async (account, file, transferOptions) => {
  if (file.kind === 'judgment') return postJudgmentPdf(account, file, transferOptions);
  // After a lost response or a restore, the server may have the bytes already.
  const attachment = await findServerAttachment(account.database, file);
  if (attachment && (await hasStoredFile(account.api, attachment.storageKey))) return attachment;
  return postAttachment(account, file, transferOptions);
};

const attemptUpload = async (account, file, { signal, onProgress }) => {
  const path = getLocalFilePath(account, file);
  if (!(await account.device.files.exists(path))) return { uploadState: 'failed', rejection: MISSING_FILE_REJECTION };
  try {
    await postUnlessStored(account, file, { path, signal, onProgress });
    return { uploadState: 'uploaded' };
  } catch (error) {
    if (signal.aborted) return { uploadState: 'queued' };
    return { uploadState: 'failed', rejection: isTemporaryFailure(error) || error.status === 401 ? null : error.detail };
  }
};

/** Uploads `file`, stores the outcome, and returns whether the server has the file. */
export const sendLocalFile = async (account, file, transferOptions) => {
  const { uploadState, rejection } = await attemptUpload(account, file, transferOptions);
  await setUploadState(account.database, file.id, uploadState, rejection);
  return uploadState === 'uploaded';
};
