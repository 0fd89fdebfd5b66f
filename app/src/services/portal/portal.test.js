import { createTestAccount } from '../../../test/account';
import { buildCase, buildHearing } from '../../../test/factories';
import { fetchAllBusiness, previewPortalCase, refreshFromPortal } from './portal';
import { fetchPortalJudgment } from './portalJudgment';
import { createPortalPage } from './portalPage';

const BUSINESS_MESSAGE = { type: 'business', pageHtml: '<p>Heard.</p>' };
const REFUSAL_MESSAGE = { type: 'failure', code: 'refused' };
const HEARING_DATES = ['2024-06-03', '2024-08-05', '2024-08-05', '2024-11-26'];
const COURT_CASE = buildCase({
  hearings: [...HEARING_DATES.map((date) => buildHearing({ date, isBusinessFetched: false })), buildHearing({ date: '2024-12-02' })],
  judgments: [{ id: 'judgment-1', kind: 'final', date: '2024-12-02', title: 'Judgment', sourceRef: 'final:2024-12-02:2', fileKey: null }],
});

let account;

/** Returns a visit whose page answers its requests with `messages` in turn, and then not at all. `requests` records `[time, command]`. */
const createVisit = (messages, businessDates = ['03-06-2024', '05-08-2024', '26-11-2024', '02-12-2024']) => {
  const requests = [];
  const page = createPortalPage((command) => {
    const message = messages[requests.length];
    requests.push([Date.now(), command]);
    if (message) page.receiveMessage(message);
  });
  return { page, requests, businessDates, pageHtml: '<table></table>', reportProgress: () => {} };
};

const settleAfter = async (durationMs, promise) => {
  const [[result]] = await Promise.all([Promise.allSettled([promise]), jest.advanceTimersByTimeAsync(durationMs)]);
  return result;
};

const listSavedDates = () => account.fakeApi.requests.filter(({ route }) => route.startsWith('PUT')).map(({ route }) => route.split('/').pop());

beforeEach(async () => {
  account = await createTestAccount({ cases: [COURT_CASE] });
  account.fakeApi.setResponse('POST /cases/case-1/refresh', { data: COURT_CASE });
  account.fakeApi.setResponse('POST /cases/preview', { data: COURT_CASE });
  HEARING_DATES.forEach((date) => account.fakeApi.setResponse(`PUT /cases/case-1/business/${date}`, { data: COURT_CASE }));
  jest.useFakeTimers({ now: 0 });
});

afterEach(() => jest.useRealTimers());

describe('fetchAllBusiness', () => {
  it('requests each missing date once, newest first and five seconds apart', async () => {
    const visit = createVisit([BUSINESS_MESSAGE, BUSINESS_MESSAGE, BUSINESS_MESSAGE]);

    await settleAfter(60000, fetchAllBusiness(account, { caseId: 'case-1', visit }));

    expect(visit.requests).toEqual([
      [0, 'window.peshi.openBusiness({"date":"26-11-2024"});'],
      [5000, 'window.peshi.openBusiness({"date":"05-08-2024"});'],
      [10000, 'window.peshi.openBusiness({"date":"03-06-2024"});'],
    ]);
  });

  it('skips a hearing that has no link', async () => {
    const visit = createVisit([BUSINESS_MESSAGE], ['05-08-2024']);

    await settleAfter(60000, fetchAllBusiness(account, { caseId: 'case-1', visit }));

    expect(listSavedDates()).toEqual(['2024-08-05']);
  });

  it.each([
    ['a refusal', REFUSAL_MESSAGE, 'refused'],
    ['a navigation', { type: 'load', hasForm: true }, 'refused'],
    ['a missing response', undefined, 'timeout'],
  ])('stops at %s and keeps the earlier business', async (description, message, expectedCode) => {
    const visit = createVisit([BUSINESS_MESSAGE, message]);

    const { reason } = await settleAfter(60000, fetchAllBusiness(account, { caseId: 'case-1', visit }));

    expect([reason.code, visit.requests.length, listSavedDates()]).toEqual([expectedCode, 2, ['2024-11-26']]);
  });

  it('stops when the server rejects a business page', async () => {
    const visit = createVisit([BUSINESS_MESSAGE, BUSINESS_MESSAGE]);
    account.fakeApi.setResponse('PUT /cases/case-1/business/2024-11-26', { status: 502, data: { code: 'source_unavailable' } });

    const { reason } = await settleAfter(60000, fetchAllBusiness(account, { caseId: 'case-1', visit }));

    expect([reason.code, visit.requests.length]).toEqual(['source_unavailable', 1]);
  });

  it('sends no request after the page is closed', async () => {
    const visit = createVisit([BUSINESS_MESSAGE, BUSINESS_MESSAGE]);
    setTimeout(visit.page.close, 2000);

    await settleAfter(60000, fetchAllBusiness(account, { caseId: 'case-1', visit }));

    expect(visit.requests).toHaveLength(1);
  });
});

describe('refreshFromPortal', () => {
  it('saves only the latest missing business', async () => {
    await settleAfter(60000, refreshFromPortal(account, { caseId: 'case-1', visit: createVisit([BUSINESS_MESSAGE, BUSINESS_MESSAGE]) }));

    expect(listSavedDates()).toEqual(['2024-11-26']);
  });

  it('succeeds when only the business is refused', async () => {
    const { value } = await settleAfter(60000, refreshFromPortal(account, { caseId: 'case-1', visit: createVisit([REFUSAL_MESSAGE]) }));

    expect(value).toEqual(COURT_CASE);
  });

  it('fails when the portal does not know the CNR', async () => {
    account.fakeApi.setResponse('POST /cases/case-1/refresh', { data: { ...COURT_CASE, syncError: 'not_found' } });

    const { reason } = await settleAfter(60000, refreshFromPortal(account, { caseId: 'case-1', visit: createVisit([]) }));

    expect(reason.detail).toBe('No case found for this CNR.');
  });
});

it('previews a case whose latest business is refused', async () => {
  const { value } = await settleAfter(60000, previewPortalCase(account, { cnr: COURT_CASE.cnr, visit: createVisit([REFUSAL_MESSAGE]) }));

  expect(value).toMatchObject({ status: 'found', businessPage: null });
});

describe('fetchPortalJudgment', () => {
  it.each([
    ['owner', 'POST /cases/case-1/refresh'],
    ['advocate', 'POST /cases/preview'],
  ])('opens no order for role %s on the page of another CNR', async (role, route) => {
    const visit = createVisit([]);
    account.fakeApi.setResponse(route, { status: 422, data: { code: 'cnr_mismatch' } });

    const { reason } = await settleAfter(0, fetchPortalJudgment(account, { courtCase: { ...COURT_CASE, role }, judgmentId: 'judgment-1', visit }));

    expect([reason.code, visit.requests]).toEqual(['cnr_mismatch', []]);
  });
});
