import { buildCase, buildUser } from '../../test/factories';
import { createTestAccount } from '../../test/account';
import { getCase } from '../database/cases';
import { openAccountDatabase, resolveStorageId, saveRetainedAccount } from './accountStorage';

const FILE_PATH = 'accounts/user-1/exports/Cases.pdf';
const NEW_USER = buildUser({ id: 'user-2' });

let account;

beforeEach(async () => {
  account = await createTestAccount({ cases: [buildCase()] });
  await account.device.files.write(FILE_PATH, '%PDF-');
  await saveRetainedAccount(account, NEW_USER.email);
});

const getRetainedData = async () => ({
  hasCase: (await getCase(await openAccountDatabase(account.device, 'user-1'), { caseId: 'case-1' })) !== null,
  hasFile: await account.device.files.exists(FILE_PATH),
});

describe('when an email signs in with a new user id', () => {
  it('erases the data of the deleted account', async () => {
    const storageId = await resolveStorageId(account.device, account.api, NEW_USER);

    expect(storageId).toBe('user-2');
    expect(await getRetainedData()).toEqual({ hasCase: false, hasFile: false });
  });

  it('reuses the data of the account that a restore lost', async () => {
    account.fakeApi.setResponse('GET /cases', { status: 410 });

    const storageId = await resolveStorageId(account.device, account.api, NEW_USER);

    expect(storageId).toBe('user-1');
    expect(await getRetainedData()).toEqual({ hasCase: true, hasFile: true });
  });

  it('erases nothing while the server fails', async () => {
    account.fakeApi.setResponse('GET /cases', { status: 503 });

    await expect(resolveStorageId(account.device, account.api, NEW_USER)).rejects.toMatchObject({ status: 503 });

    expect(await getRetainedData()).toEqual({ hasCase: true, hasFile: true });
  });
});
