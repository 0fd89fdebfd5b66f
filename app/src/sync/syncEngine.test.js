import { createTestAccount, storeCases, syncOnce } from '../../test/account';
import { buildAdjournment, buildCase, buildClient, buildNote } from '../../test/factories';
import { buildCasePage, NETWORK_FAILURE } from '../../test/fakeApi';
import { getCase } from '../database/cases';
import { listMutations } from '../database/outbox';
import { searchCases } from '../database/search';
import { refreshCase } from '../services/cases';
import { saveNote } from '../services/notes';

const NOTE = { caseId: 'case-1', hearingDate: '2026-11-24' };
const PUT_NOTE = 'PUT /cases/case-1/notes/2026-11-24';

const listCursors = ({ fakeApi }) => fakeApi.requests.filter(({ route }) => route === 'GET /cases').map(({ params }) => params.since);

afterEach(() => jest.useRealTimers());

describe('a pull', () => {
  it('keeps a pending note when it replaces its case', async () => {
    const account = await createTestAccount({ cases: [buildCase()] });
    await saveNote(account, { ...NOTE, text: 'Local' });

    await storeCases(account, [buildCase({ stage: 'Arguments', notes: [buildNote({ text: 'Remote' })] })]);

    expect(await getCase(account.database, NOTE)).toMatchObject({ stage: 'Arguments', notes: [{ text: 'Local' }] });
  });

  it('deletes only the cases that the server names as removed', async () => {
    const account = await createTestAccount({ cases: [buildCase({ id: 'removed' }), buildCase({ id: 'omitted' })] });
    account.fakeApi.setResponse('GET /cases', { data: buildCasePage({ removedCaseIds: ['removed'] }) });

    await syncOnce(account);

    expect(await searchCases(account.database, { query: 'suresh' })).toMatchObject({ totalCount: 1, rows: [{ id: 'omitted' }] });
  });

  it('resumes after the last page that it stored', async () => {
    const account = await createTestAccount();
    account.fakeApi.setResponse('GET /cases', ({ params }) =>
      params.since === 'cursor-1' ? { data: buildCasePage({ cursor: 'cursor-2', hasMore: true }) } : NETWORK_FAILURE
    );

    await syncOnce(account);
    await syncOnce(account);

    expect(listCursors(account)).toEqual(['cursor-1', 'cursor-2', 'cursor-2']);
  });

  it('stores a page although the download of the next one fails meanwhile', async () => {
    const account = await createTestAccount();
    const nextCursors = { 'cursor-1': 'cursor-2', 'cursor-2': 'cursor-3' };
    account.fakeApi.setResponse('GET /cases', ({ params }) =>
      params.since in nextCursors ? { data: buildCasePage({ cursor: nextCursors[params.since], hasMore: true }) } : NETWORK_FAILURE
    );

    await syncOnce(account);
    await syncOnce(account);

    expect(listCursors(account)).toEqual(['cursor-1', 'cursor-2', 'cursor-3', 'cursor-3']);
  });

  it('keeps the court record while the server knows only the CNR', async () => {
    const account = await createTestAccount({ cases: [buildCase()] });

    await storeCases(account, [buildCase({ caseNumber: '', petitioner: '', nextHearing: null, lastSyncedAt: null, syncState: 'pending_fetch' })]);

    expect(await getCase(account.database, NOTE)).toMatchObject({ caseNumber: '448', effectiveNextHearing: '2027-01-11' });
  });

  it('is not overwritten by a slow response', async () => {
    const account = await createTestAccount({ cases: [buildCase()] });
    account.fakeApi.setResponse('POST /cases/case-1/refresh', async () => {
      await storeCases(account, [buildCase({ stage: 'Newer' })]);
      return { data: buildCase({ stage: 'Older' }) };
    });

    await refreshCase(account, { caseId: 'case-1' });

    expect(await getCase(account.database, NOTE)).toMatchObject({ stage: 'Newer' });
  });
});

describe('an expired cursor', () => {
  const syncWithRestoredServer = async (cases) => {
    const account = await createTestAccount({ cases });
    account.fakeApi.setResponse('GET /cases', ({ params }) => (params.since ? { status: 410 } : { data: buildCasePage({ cases: [buildCase()] }) }));
    account.fakeApi.setResponse('PUT /cases/case-1/notes/2027-01-11', { data: buildCase() });
    await saveNote(account, { ...NOTE, hearingDate: '2027-01-11', text: 'Written after the restore' });
    await syncOnce(account);
    return account;
  };

  it('queues every record that the phone holds', async () => {
    const records = { notes: [buildNote({ text: 'Older' })], adjournments: [buildAdjournment()], clients: [buildClient()] };

    const account = await syncWithRestoredServer([buildCase({ label: 'Partition', ...records })]);

    expect(await listMutations(account.database)).toMatchObject([
      { type: 'createCase', payload: { cnr: 'KAZZ010004482022' } },
      { type: 'updateCase', payload: { label: 'Partition' } },
      { type: 'saveNote', payload: { text: 'Older' } },
      { type: 'saveNote', payload: { text: 'Written after the restore' } },
      { type: 'saveAdjournment', recordKey: '2027-01-11' },
      { type: 'saveClient', recordKey: 'client-1' },
    ]);
  });

  it('does not queue a shared case', async () => {
    const account = await syncWithRestoredServer([buildCase(), buildCase({ id: 'shared', role: 'advocate' })]);

    expect(await listMutations(account.database)).toMatchObject([{ caseId: 'case-1' }, { caseId: 'case-1' }]);
  });
});

describe('retrying', () => {
  const startFailingSync = async (response) => {
    const account = await createTestAccount({ cases: [buildCase()] });
    await saveNote(account, { ...NOTE, text: 'Cross PW2' });
    account.fakeApi.setResponse(PUT_NOTE, response);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    account.sync.setOnline(true);
    await account.sync.syncNow();
    return account;
  };

  it.each([
    { elapsedSeconds: 1, expectedRequestCount: 1 },
    { elapsedSeconds: 15, expectedRequestCount: 4 },
    { elapsedSeconds: 3600, expectedRequestCount: 19 },
  ])('backs off to $expectedRequestCount requests in $elapsedSeconds s', async ({ elapsedSeconds, expectedRequestCount }) => {
    const account = await startFailingSync({ status: 503 });

    await jest.advanceTimersByTimeAsync(elapsedSeconds * 1000);

    expect(account.fakeApi.listWrites()).toHaveLength(expectedRequestCount);
  });

  it('pauses on a 401 and keeps the mutation pending', async () => {
    const account = await startFailingSync({ status: 401 });

    await jest.advanceTimersByTimeAsync(60000);

    expect(account.fakeApi.requests).toHaveLength(1);
    expect(await listMutations(account.database)).toMatchObject([{ error: null }]);
  });
});

it("stamps an edit with the server's time when the phone's clock is a day ahead", async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T10:00:00Z'), doNotFake: ['nextTick', 'setImmediate'] });
  const account = await createTestAccount({ cases: [buildCase()] });
  account.fakeApi.setResponse('GET /cases', { data: buildCasePage(), headers: { date: 'Mon, 11 Jan 2027 10:00:00 GMT' } });
  await syncOnce(account);
  const relaunchedAccount = await createTestAccount({ device: account.device });

  await saveNote(relaunchedAccount, { ...NOTE, text: 'Cross PW2' });

  expect(await listMutations(account.database)).toMatchObject([{ payload: { updatedAt: '2027-01-11T10:00:02.000Z' } }]);
});
