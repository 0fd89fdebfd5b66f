import { createTestAccount, syncOnce } from '../../test/account';
import { buildCase, buildClient, buildNote } from '../../test/factories';
import { NETWORK_FAILURE } from '../../test/fakeApi';
import { getCase } from '../database/cases';
import { listMutations } from '../database/outbox';
import { addCaseByCnr, deleteCase, updateCase } from '../services/cases';
import { saveClient } from '../services/clients';
import { discardMutation, retryMutation } from '../services/mutations';
import { saveNote } from '../services/notes';

const CNR = 'KAZZ010004482022';
const NOTE = { caseId: 'case-1', hearingDate: '2026-11-24' };
const PUT_NOTE = 'PUT /cases/case-1/notes/2026-11-24';
const PUT_CLIENT = 'PUT /cases/case-1/clients/client-1';
const CLIENT = { caseId: 'case-1', clientId: 'client-1', mobile: '9000000001' };
const ACCEPTED = { data: buildCase() };
const REJECTED = { status: 400, data: { code: 'invalid', detail: 'Enter a valid name.' } };

const listWriteRoutes = ({ fakeApi }) => fakeApi.listWrites().map(({ route }) => route);

describe('a temporary failure', () => {
  it('repeats the same request after a lost response', async () => {
    const account = await createTestAccount({ cases: [buildCase()] });
    await saveNote(account, { ...NOTE, text: 'Cross PW2' });
    account.fakeApi.setResponse(PUT_NOTE, NETWORK_FAILURE);
    await syncOnce(account);

    account.fakeApi.setResponse(PUT_NOTE, ACCEPTED);
    await syncOnce(account);

    const [firstRequest, secondRequest] = account.fakeApi.listWrites();
    expect(secondRequest).toEqual(firstRequest);
    expect(await listMutations(account.database)).toEqual([]);
  });

  it.each([null, 429, 503])('with status %s delays only its own case', async (status) => {
    const account = await createTestAccount({ cases: [buildCase(), buildCase({ id: 'case-2' })] });
    await saveNote(account, { ...NOTE, text: 'Cross PW2' });
    await saveClient(account, { ...CLIENT, name: 'Geeta' });
    await updateCase(account, { caseId: 'case-2', label: 'Partition' });
    account.fakeApi.setResponse(PUT_NOTE, { status });
    account.fakeApi.setResponse('PUT /cases/case-2', ACCEPTED);

    await syncOnce(account);

    expect(listWriteRoutes(account)).toEqual([PUT_NOTE, 'PUT /cases/case-2']);
    expect(account.sync.getStatus()).toMatchObject({ pendingMutationCount: 2, failedMutationCount: 0 });
  });
});

it('keeps an edit made while the previous one is in flight', async () => {
  const account = await createTestAccount({ cases: [buildCase()] });
  await saveNote(account, { ...NOTE, text: 'First' });
  account.fakeApi.setResponse(PUT_NOTE, async () => {
    await saveNote(account, { ...NOTE, text: 'Second' });
    account.fakeApi.setResponse(PUT_NOTE, NETWORK_FAILURE);
    return { data: buildCase({ notes: [buildNote({ text: 'First' })] }) };
  });

  await syncOnce(account);

  expect((await getCase(account.database, NOTE)).notes).toMatchObject([{ text: 'Second' }]);
  expect(await listMutations(account.database)).toMatchObject([{ payload: { text: 'Second' } }]);
});

describe('a rejected mutation', () => {
  const createAccountWithRejection = async () => {
    const account = await createTestAccount({ cases: [buildCase({ clients: [buildClient({ name: 'Lakshmi' })] })] });
    await saveClient(account, { ...CLIENT, name: 'Rejected' });
    await saveNote(account, { ...NOTE, text: 'Cross PW2' });
    account.fakeApi.setResponse(PUT_CLIENT, REJECTED);
    account.fakeApi.setResponse(PUT_NOTE, ACCEPTED);
    await syncOnce(account);
    return account;
  };

  it('keeps its content and blocks no other mutation', async () => {
    const account = await createAccountWithRejection();

    expect(await listMutations(account.database)).toMatchObject([
      { payload: { name: 'Rejected' }, error: { detail: 'Enter a valid name.' }, courtCase: { caseNumber: '448' } },
    ]);
  });

  it("restores the server's value when discarded", async () => {
    const account = await createAccountWithRejection();

    await discardMutation(account, { mutationId: 1 });

    expect((await getCase(account.database, CLIENT)).clients).toMatchObject([{ name: 'Lakshmi' }]);
  });

  it('is sent again when retried', async () => {
    const account = await createAccountWithRejection();
    account.fakeApi.setResponse(PUT_CLIENT, ACCEPTED);
    account.sync.setOnline(true);

    await retryMutation(account, { mutationId: 1 });

    expect(await listMutations(account.database)).toEqual([]);
  });

  it('is superseded by an accepted correction', async () => {
    const account = await createAccountWithRejection();
    await saveClient(account, { ...CLIENT, name: 'Corrected' });
    account.fakeApi.setResponse(PUT_CLIENT, ACCEPTED);

    await syncOnce(account);

    expect((await getCase(account.database, CLIENT)).clients).toMatchObject([{ name: 'Corrected' }]);
    expect(await listMutations(account.database)).toEqual([]);
  });
});

describe('a queued case', () => {
  const createAccountWithQueuedCase = async () => {
    const account = await createTestAccount();
    const caseId = await addCaseByCnr(account, { cnr: CNR });
    await saveNote(account, { ...NOTE, caseId, text: 'Cross PW2' });
    return { account, caseId };
  };

  it('is never created when it is deleted offline', async () => {
    const { account, caseId } = await createAccountWithQueuedCase();
    await deleteCase(account, { caseId });
    account.fakeApi.setResponse(`DELETE /cases/${caseId}`, { status: 404 });

    await syncOnce(account);

    expect(listWriteRoutes(account)).toEqual([`DELETE /cases/${caseId}`]);
    expect(await listMutations(account.database)).toEqual([]);
  });

  it('stays, and holds its later mutations, when its CNR is not found', async () => {
    const { account, caseId } = await createAccountWithQueuedCase();
    account.fakeApi.setResponse('POST /cases', { status: 404 });

    await syncOnce(account);

    expect(await getCase(account.database, { caseId })).toMatchObject({ syncError: 'not_found', notes: [{ text: 'Cross PW2' }] });
    expect(listWriteRoutes(account)).toEqual(['POST /cases']);
  });

  it('gives its records to the existing case that the server returns', async () => {
    const { account, caseId } = await createAccountWithQueuedCase();
    account.fakeApi.setResponse('POST /cases', { data: buildCase({ id: 'case-1' }) });

    await syncOnce(account);

    expect(await getCase(account.database, { caseId })).toMatchObject({ id: 'case-1', notes: [{ text: 'Cross PW2' }] });
    expect(listWriteRoutes(account)).toEqual(['POST /cases', PUT_NOTE]);
  });

  it("does not overwrite the owner's fields of the existing case", async () => {
    const { account, caseId } = await createAccountWithQueuedCase();
    await updateCase(account, { caseId, label: 'Partition' });
    account.fakeApi.setResponse('POST /cases', { data: buildCase({ id: 'case-1', remarks: 'Fee due' }) });

    await syncOnce(account);

    expect(await getCase(account.database, { caseId })).toMatchObject({ remarks: 'Fee due' });
    expect(listWriteRoutes(account)).not.toContain('PUT /cases/case-1');
  });

  it('is removed when another phone has deleted it', async () => {
    const { account, caseId } = await createAccountWithQueuedCase();
    account.fakeApi.setResponse('POST /cases', { status: 410, data: { code: 'case_deleted' } });

    await syncOnce(account);

    expect(await getCase(account.database, { caseId })).toBeNull();
  });

  it('waits for the deletion of an earlier case with its CNR', async () => {
    const account = await createTestAccount({ cases: [buildCase({ cnr: CNR })] });
    await deleteCase(account, { caseId: 'case-1' });
    await addCaseByCnr(account, { cnr: CNR });
    account.fakeApi.setResponse('DELETE /cases/case-1', { status: 503 });

    await syncOnce(account);

    expect(listWriteRoutes(account)).toEqual(['DELETE /cases/case-1']);
  });
});
