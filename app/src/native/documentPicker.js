import { errorCodes, pick } from '@react-native-documents/picker';

export const documentPicker = {
  /** `sizeBytes` is null when an Android document provider does not report it; `files.copyIn` always does. */
  pick: async () => {
    try {
      const [{ uri, name, type, size }] = await pick();
      return { uri, name: name ?? 'Document', mime: type ?? 'application/octet-stream', sizeBytes: size };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
