import { createTestAccount } from '../../test/account';
import { buildCase } from '../../test/factories';
import { NETWORK_FAILURE } from '../../test/fakeApi';
import { ApiError } from '../api/ApiError';
import { sendCaseRequest } from './caseRequests';
import { saveNote } from './notes';

it('rejects after a network error without waiting for the pull', async () => {
  const account = await createTestAccount({ cases: [buildCase()] });
  account.fakeApi.setResponse('GET /cases', () => new Promise(() => {}));
  account.sync.setOnline(true);

  const request = sendCaseRequest(account, 'case-1', () => Promise.reject(new ApiError(null)));

  await expect(request).rejects.toMatchObject({ isNetworkError: true });
});

it('does not send the request when a network error holds the edits of its case', async () => {
  const account = await createTestAccount({ cases: [buildCase()] });
  await saveNote(account, { caseId: 'case-1', hearingDate: '2024-11-26', text: 'Carry the deed.' });
  account.fakeApi.setResponse('GET /cases', NETWORK_FAILURE);
  account.sync.setOnline(true);
  const sendRequest = jest.fn();

  await expect(sendCaseRequest(account, 'case-1', sendRequest)).rejects.toMatchObject({ isNetworkError: true });

  expect(sendRequest).not.toHaveBeenCalled();
});
