import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressControl, renderApp } from '../../../test/renderApp';

const PICKED_FILE = { uri: 'content://1', name: 'myCases.txt', mime: 'text/plain', sizeBytes: 2048 };
const CONFLICT = {
  caseId: 'case-1',
  caseNumber: 'O.S. 448/2022',
  title: 'Kavitha Shetty vs Prakash Builders',
  storedStatus: 'pending',
  storedNextHearing: '2027-01-11',
  fileStatus: 'disposed',
  fileNextHearing: null,
  hasOtherChanges: false,
};

const openImport = async ({ pickedFile = PICKED_FILE, ...resultFields } = {}) => {
  const device = createFakeDevice({ documentPicker: { pick: async () => pickedFile } });
  const result = { createdCount: 0, updatedCount: 0, unchangedCount: 0, dateConflicts: [], rejectedRows: [], ...resultFields };
  device.files.upload.mockResolvedValue({ status: 200, body: JSON.stringify(result) });
  await renderApp({ device });
  await pressControl('button', 'Import from the eCourts app');
  return device;
};

const pasteText = async (text) => {
  await pressControl('tab', 'Paste text');
  fireEvent.changeText(await screen.findByLabelText('Text with CNRs'), text);
};

const listSentFields = (device) => device.files.upload.mock.calls.map(([{ fields }]) => fields);

it('sends a dry run before the import', async () => {
  const device = await openImport({ createdCount: 2, updatedCount: 1 });

  await pressControl('button', 'Choose file');
  await pressControl('button', 'Import 3 cases');

  await screen.findByRole('heading', { name: '3 cases imported' });
  expect(listSentFields(device)).toEqual([{ dryRun: true }, { useFileDates: false }]);
});

it('counts each conflicting case once when the file’s dates are used', async () => {
  const dateConflicts = [CONFLICT, { ...CONFLICT, caseId: 'case-2', hasOtherChanges: true }];
  await openImport({ updatedCount: 1, unchangedCount: 1, dateConflicts });
  await pressControl('button', 'Choose file');

  await pressControl('switch', 'Use the file’s dates');

  expect(screen.getByRole('button', { name: 'Import 2 cases' })).toBeEnabled();
  expect(screen.getByLabelText('Unchanged: 0')).toBeOnTheScreen();
});

it('ends at the preview when every case is unchanged', async () => {
  const device = await openImport({ unchangedCount: 4 });

  await pressControl('button', 'Choose file');

  await screen.findByRole('heading', { name: 'Nothing new to import' });
  expect(listSentFields(device)).toEqual([{ dryRun: true }]);
});

it('refuses a file over 25 MB without uploading it', async () => {
  const device = await openImport({ pickedFile: { ...PICKED_FILE, sizeBytes: 26_214_401 } });

  await pressControl('button', 'Choose file');

  expect(await screen.findByText('This file is larger than 25 MB.')).toBeOnTheScreen();
  expect(device.files.upload).not.toHaveBeenCalled();
});

it('keeps the preview when the import fails', async () => {
  const device = await openImport({ createdCount: 1 });
  await pressControl('button', 'Choose file');
  await screen.findByLabelText('New: 1');
  device.files.upload.mockRejectedValueOnce(new Error('connection reset'));

  await pressControl('button', 'Import 1 case');

  expect(await screen.findByText('Offline. Check your connection and try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 case' })).toBeEnabled();
});

it('is disabled offline, with the reason', async () => {
  const device = await openImport();

  act(() => device.network.setOnline(false));

  expect(await screen.findByText(/Importing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});

it('returns from the preview to the pasted text', async () => {
  await openImport({ createdCount: 1 });
  await pasteText('KAMS020004482022');
  await pressControl('button', 'Find cases');
  await screen.findByLabelText('New: 1');

  await pressControl('button', 'Back');

  expect(await screen.findByDisplayValue('KAMS020004482022')).toBeOnTheScreen();
});

it('asks before discarding pasted text', async () => {
  await openImport();
  await pasteText('KAMS020004482022');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Discard this text?')).toBeOnTheScreen();
});

it('aborts the upload and removes its copy of the file on leaving', async () => {
  const device = await openImport();
  device.files.upload.mockImplementation(({ signal }) => new Promise((resolve) => signal.addEventListener('abort', () => resolve(null))));
  await pressControl('button', 'Choose file');
  await screen.findByRole('progressbar', { name: 'Sending your cases' });

  await pressControl('button', 'Back');

  await waitFor(() => expect(device.files.contents.size).toBe(0));
  expect(device.files.upload.mock.calls[0][0].signal.aborted).toBe(true);
});
