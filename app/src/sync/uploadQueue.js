import { deleteStoredFile } from '../api/files';
import { listUnsentDeletions } from '../database/attachments';
import { listSendableFiles } from '../database/localFiles';
import { serializeRuns } from '../utils/taskQueue';
import { pruneLocalFiles } from './pruneLocalFiles';
import { sendLocalFile } from './sendLocalFile';

const sendDeletions = async ({ database, api, sync }) => {
  for (const { storageKey } of await listUnsentDeletions(database)) {
    if (await deleteStoredFile(api, storageKey)) sync.requestSync();
  }
};

/**
 * Uploads and deletes an account's files, one at a time. A run follows each completed sync cycle, which has then created the files' cases,
 * and it is outside the cycle, so that a slow upload never delays the outbox.
 */
export const createUploadQueue = (account) => {
  const { database, sync } = account;
  const listeners = new Set();
  let activeUpload = null;
  let isStopped = false;
  let wasSyncing = false;

  const canSend = () => sync.getStatus().isOnline && !isStopped;

  const reportError = (error) => {
    if (!isStopped && !error.isNetworkError) console.warn('upload queue step failed', error);
  };

  const notifyListeners = () => listeners.forEach((listener) => listener());

  const sendWithProgress = async (file) => {
    const upload = { fileId: file.id, progress: 0, controller: new AbortController() };
    const onProgress = (progress) => {
      upload.progress = progress;
      notifyListeners();
    };
    activeUpload = upload;
    notifyListeners();
    try {
      if (await sendLocalFile(account, file, { signal: upload.controller.signal, onProgress })) sync.requestSync();
    } finally {
      activeUpload = null;
      notifyListeners();
    }
  };

  const sendFiles = async () => {
    const attemptedIds = new Set();
    while (true) {
      const file = (await listSendableFiles(database)).find(({ id }) => !attemptedIds.has(id));
      if (!file || !canSend()) return;
      attemptedIds.add(file.id);
      await sendWithProgress(file);
    }
  };

  const requestRun = serializeRuns(async () => {
    for (const runStep of [pruneLocalFiles, sendDeletions, sendFiles]) {
      if (canSend()) await runStep(account).catch(reportError);
    }
  });

  const handleSyncStatus = () => {
    const { isOnline, isSyncing, error } = sync.getStatus();
    const hasCycleCompleted = wasSyncing && !isSyncing && !error;
    wasSyncing = isSyncing;
    if (!isOnline) activeUpload?.controller.abort();
    if (hasCycleCompleted) requestRun();
  };

  sync.subscribe(handleSyncStatus);
  database.subscribe(['cases', 'deleted_attachments'], () => pruneLocalFiles(account).catch(reportError));

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Returns the progress from 0 to 1, or null unless `fileId` is being uploaded. */
    getProgress: (fileId) => (activeUpload?.fileId === fileId ? activeUpload.progress : null),
    abortUpload: (fileId) => {
      if (activeUpload?.fileId === fileId) activeUpload.controller.abort();
    },
    stop: () => {
      isStopped = true;
      activeUpload?.controller.abort();
    },
  };
};
