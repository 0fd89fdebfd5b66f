import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));

it('shares a file by its URI', async () => {
  Share.open.mockResolvedValue({ success: true });

  await shareSheet.shareFile({ path: 'Cause list.pdf', mime: 'application/pdf' });

  expect(Share.open).toHaveBeenCalledWith({ url: 'file:///documents/files/Cause%20list.pdf', type: 'application/pdf', failOnCancel: false });
});

it('returns null when cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  await expect(shareSheet.shareText('Next date')).resolves.toBeNull();
});
