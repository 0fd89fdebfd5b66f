import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildAttachment, buildCase } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { acceptDownloads, acceptUploads, attachFile, buildPickedFile, listFileNames, stallUploads } from '../../../test/files';
import { pressControl, renderApp } from '../../../test/renderApp';
import { PermissionDeniedError } from '../../utils/PermissionDeniedError';

const openFilesTab = async (courtCase = buildCase()) => {
  const device = createFakeDevice({
    documentPicker: { pick: async () => buildPickedFile() },
    camera: { takePhoto: () => Promise.reject(new PermissionDeniedError('camera')) },
    links: { openSettings: jest.fn() },
  });
  await renderApp({ cases: [courtCase], device });
  await pressControl('button', /448/);
  await pressControl('tab', 'Files');
  return device;
};

it('uploads a failed file on Retry', async () => {
  const device = await openFilesTab();
  await pressControl('button', 'Pick a file');
  await screen.findByText('Upload failed. Still on this phone.');
  acceptUploads(device);

  await pressControl('button', 'Retry');

  expect(await screen.findByText(/^2 KB · .* · On this phone$/)).toBeOnTheScreen();
});

it('removes an upload that is cancelled', async () => {
  stallUploads(await openFilesTab());
  await pressControl('button', 'Pick a file');
  await screen.findByText('Uploading · 1 of 2 KB');

  fireEvent.press(screen.getByLabelText('Cancel upload of Deed.pdf'));
  await pressControl('button', 'Cancel upload');

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});

it('offers the settings when the camera is denied', async () => {
  const device = await openFilesTab();

  await pressControl('button', 'Take photo');
  await pressControl('button', 'Open settings');

  await waitFor(() => expect(device.links.openSettings).toHaveBeenCalledTimes(1));
});

it('lets a fellow advocate neither add nor delete', async () => {
  const courtCase = buildCase({ role: 'advocate', attachments: [buildAttachment()] });
  await renderApp({ cases: [courtCase] });
  await pressControl('tab', 'Shared');
  await pressControl('button', /448/);
  await pressControl('tab', 'Files');

  fireEvent.press(await screen.findByLabelText('Options for Plaint.pdf'));

  expect(await screen.findByRole('menuitem')).toHaveTextContent('Share');
  expect(screen.queryByText('Pick a file', { includeHiddenElements: true })).toBeNull();
});

it('hands a file that it cannot show to another app', async () => {
  const device = await openFilesTab(buildCase({ attachments: [buildAttachment({ name: 'Draft.doc', mime: 'application/msword' })] }));
  acceptDownloads(device);

  await pressControl('button', /^Draft/);
  await pressControl('button', 'Open in another app');

  expect(device.files.open).toHaveBeenCalledWith('accounts/user-1/files/attachment-1/Draft.doc', 'application/msword');
});

it('warns about an unsent file at sign-out, then removes it', async () => {
  const { account, device } = await renderApp({ cases: [buildCase()] });
  await act(() => attachFile(account));
  await pressControl('tab', 'Settings');

  await userEvent.press(await screen.findByText('Sign out'));
  await screen.findByText('1 change not synced yet');
  await pressControl('button', 'Sign out anyway');

  await waitFor(() => expect(listFileNames(device)).toEqual([]));
});
