import Share from 'react-native-share';
import { getFileUri } from './filesDirectory';

const openShareSheet = async (options) => {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? true : null;
};

export const shareSheet = {
  shareFile: async ({ path, mime }) => openShareSheet({ url: getFileUri(path), type: mime }),
  shareText: (text) => openShareSheet({ message: text }),
};
