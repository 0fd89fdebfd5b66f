import { pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({ pick: jest.fn(), errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' } }));

it('supplies the name and type that a provider omits', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: null, type: null, size: 12 }]);

  await expect(documentPicker.pick()).resolves.toEqual({ uri: 'content://1', name: 'Document', mime: 'application/octet-stream', sizeBytes: 12 });
});

it('returns null when cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(documentPicker.pick()).resolves.toBeNull();
});

it('rejects on any other error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
