import { DOCUMENTS_SUBDIRECTORY, getAccountDirectory, getAccountFilePath } from '../../utils/filePaths';
import { PDF_MIME } from '../../utils/fileTypes';

const SPREADSHEET_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

let lastPdfBuild = Promise.resolve();

// The phone's engine builds one PDF at a time, and a long export can outlive its screen.
const enqueuePdfBuild = ({ pdfBuilder }, options) => {
  const buildPdf = () => pdfBuilder.build(options);
  lastPdfBuild = lastPdfBuild.then(buildPdf, buildPdf);
  return lastPdfBuild;
};

/** Keeps only the latest document of each `kind`. It cannot be removed once shared, since the receiving app reads it later. */
const preparePath = async (account, kind, fileName) => {
  const subdirectory = `${DOCUMENTS_SUBDIRECTORY}/${kind}`;
  await account.device.files.remove(`${getAccountDirectory(account)}/${subdirectory}`);
  return getAccountFilePath(account, subdirectory, fileName);
};

// A long build can outlive the session, whose end closes the database. The next user of the phone must not get the file.
const shareFile = ({ database, device }, file) => (database.isClosed() ? device.files.remove(file.path) : device.shareSheet.shareFile(file));

export const sharePdf = async (account, { kind, name, html, orientation = 'portrait' }) => {
  const path = await preparePath(account, kind, `${name}.pdf`);
  await enqueuePdfBuild(account.device, { html, path, orientation });
  await shareFile(account, { path, mime: PDF_MIME });
};

export const shareSpreadsheet = async (account, { kind, name, base64 }) => {
  const path = await preparePath(account, kind, `${name}.xlsx`);
  await account.device.files.write(path, base64, 'base64');
  await shareFile(account, { path, mime: SPREADSHEET_MIME });
};
