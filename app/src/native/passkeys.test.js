import { Passkey } from 'react-native-passkey';
import { passkeys } from './passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

it('adds the type and rawId that the server requires', async () => {
  Passkey.get.mockResolvedValue({ id: 'abc', response: {} });

  await expect(passkeys.get({})).resolves.toEqual({ id: 'abc', rawId: 'abc', type: 'public-key', response: {} });
});

it('returns null when cancelled', async () => {
  Passkey.create.mockRejectedValue({ error: 'UserCancelled', message: 'Cancelled' });

  await expect(passkeys.create({})).resolves.toBeNull();
});

it('rejects with the code of any other failure', async () => {
  Passkey.get.mockRejectedValue({ error: 'NoCredentials', message: 'No credential' });

  await expect(passkeys.get({})).rejects.toMatchObject({ code: 'NoCredentials', message: 'No credential' });
});
