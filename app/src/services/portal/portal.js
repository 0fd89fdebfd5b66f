// A `visit` is a result that the portal shows: `{page, pageHtml, businessDates, reportProgress}`, with `page` from `createPortalPage`.
import { putBusinessPage } from '../../api/business';
import { resolveCaseId } from '../../database/cases';
import { PortalError } from '../../utils/PortalError';
import { addCaseByCnr, previewCase } from '../cases';
import { refreshCaseWithoutBanner } from '../reminders/reminders';
import { formatPortalDate } from './portalPage';

/** Returns the distinct dates of the hearings whose business has not been fetched, newest first. */
export const listMissingBusinessDates = ({ hearings }) =>
  [...new Set(hearings.filter(({ isBusinessFetched }) => !isBusinessFetched).map(({ date }) => date))].sort().reverse();

const listFetchableDates = (record, { businessDates }) =>
  listMissingBusinessDates(record).filter((date) => businessDates.includes(formatPortalDate(date)));

const fetchBusinessPage = async ({ page }, hearingDate) => ({ hearingDate, pageHtml: await page.fetchBusinessHtml(hearingDate) });

const saveBusinessPage = async ({ api, database, sync }, caseId, { hearingDate, pageHtml }) => {
  await putBusinessPage(api, { caseId: await resolveCaseId(database, caseId), hearingDate }, { pageHtml });
  await sync.requestSync();
};

// The record is what the advocate asked for. When its latest business fails, that hearing says so and offers another try.
const fetchLatestBusinessPage = async (record, visit) => {
  const [hearingDate] = listFetchableDates(record, visit);
  if (!hearingDate) return null;
  visit.reportProgress({ step: 'latestBusiness' });
  return fetchBusinessPage(visit, hearingDate).catch(() => null);
};

export const saveCasePage = async (account, caseId, { pageHtml }) => {
  const courtCase = await refreshCaseWithoutBanner(account, { caseId, pageHtml });
  if (courtCase.syncError) throw new PortalError(courtCase.syncError === 'not_found' ? 'case_not_found' : 'refused');
  return courtCase;
};

/** Returns the lookup that Add case shows: `{cnr, status: 'notFound'}`, or `{cnr, status: 'found', record, pageHtml, businessPage}`. */
export const previewPortalCase = async (account, { cnr, visit }) => {
  try {
    const record = await previewCase(account, { cnr, pageHtml: visit.pageHtml });
    return { cnr, status: 'found', record, pageHtml: visit.pageHtml, businessPage: await fetchLatestBusinessPage(record, visit) };
  } catch (error) {
    if (error.status === 404) return { cnr, status: 'notFound' };
    throw error;
  }
};

/** `addCaseByCnr` for a lookup of any origin. A business page follows once the server has the case. */
export const addCaseFromLookup = async (account, { cnr, lookup: { record, pageHtml, businessPage } }) => {
  const caseId = await addCaseByCnr(account, { cnr, pageHtml, preview: record });
  if (businessPage) {
    account.sync
      .requestSync()
      .then(() => saveBusinessPage(account, caseId, businessPage))
      .catch(console.warn);
  }
  return caseId;
};

/** Saves the record and its latest missing business, and returns the server's case. */
export const refreshFromPortal = async (account, { caseId, visit }) => {
  const courtCase = await saveCasePage(account, caseId, visit);
  const businessPage = await fetchLatestBusinessPage(courtCase, visit);
  if (businessPage) await saveBusinessPage(account, caseId, businessPage).catch(console.warn);
  return courtCase;
};

/** Saves the record and every missing business, and returns the number of hearings fetched. It rejects at the first failure. */
export const fetchAllBusiness = async (account, { caseId, visit }) => {
  const hearingDates = listFetchableDates(await saveCasePage(account, caseId, visit), visit);
  for (const [savedCount, hearingDate] of hearingDates.entries()) {
    visit.reportProgress({ step: 'allBusiness', savedCount, totalCount: hearingDates.length });
    await saveBusinessPage(account, caseId, await fetchBusinessPage(visit, hearingDate));
  }
  return hearingDates.length;
};

export const readCauseListHtml = ({ pageHtml }) => {
  if (!pageHtml.includes('<table')) throw new PortalError('cause_list_empty');
  return pageHtml;
};
