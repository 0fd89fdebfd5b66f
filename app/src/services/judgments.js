import { deleteStoredFile, postJudgmentFetch } from '../api/files';
import { getCase } from '../database/cases';
import { saveLocalFile } from '../database/localFiles';
import { removeLocalFile } from '../sync/pruneLocalFiles';
import { formatCaseNumber } from '../utils/caseText';
import { formatShortDate } from '../utils/dates';
import { assertFileSize } from '../utils/fileSize';
import { PDF_MIME } from '../utils/fileTypes';
import { commitEdit } from './edits';
import { createLocalFile, loadLocalFile } from './localFiles';

const buildJudgmentFile = (courtCase, judgmentId) => {
  const { kind, date } = courtCase.judgments.find(({ id }) => id === judgmentId);
  const name = `${formatCaseNumber(courtCase)} ${kind} order ${formatShortDate(date)}.pdf`;
  return { id: judgmentId, kind: 'judgment', caseId: courtCase.id, name, mime: PDF_MIME };
};

const getDecodedSize = (base64) => Math.floor((base64.replaceAll('=', '').length * 3) / 4);

/** Returns the path of a judgment's PDF on the phone. If it is not there, it comes from the server, which asks the court at most once. */
export const loadJudgmentPdf = async (account, { caseId, judgmentId }, transferOptions = {}) => {
  const file = buildJudgmentFile(await getCase(account.database, { caseId }), judgmentId);
  const fetchFileKey = async () => {
    const { fileKey } = await postJudgmentFetch(account.api, file, transferOptions.signal);
    account.sync.requestSync();
    return fileKey;
  };
  return loadLocalFile(account, file, fetchFileKey, transferOptions);
};

/** Keeps a PDF from the portal on the phone. The owner's is also queued for upload; a fellow advocate may not change the case. */
export const saveJudgmentPdf = async (account, { caseId, judgmentId, base64 }) => {
  assertFileSize(getDecodedSize(base64));
  const courtCase = await getCase(account.database, { caseId });
  const file = buildJudgmentFile(courtCase, judgmentId);
  await createLocalFile(account, file, async (path) => {
    await account.device.files.write(path, base64, 'base64');
    await commitEdit(account, (tx) => saveLocalFile(tx, file, courtCase.role === 'owner' ? 'queued' : 'done'));
  });
};

/** Discards a damaged PDF, the server's copy too for the owner, so that the next load asks the court again. */
export const discardJudgmentPdf = async (account, { courtCase, judgment }) => {
  if (judgment.fileKey && courtCase.role === 'owner') await deleteStoredFile(account.api, judgment.fileKey);
  await removeLocalFile(account, judgment);
};
