import { fetchCasePage } from '../api/cases';
import { rebuildDerivedRows } from '../database/derivedTables';
import { deleteServerCases } from '../database/serverCases';
import { getSyncValue, setSyncValue } from '../database/syncState';
import { storeServerCases } from './storeServerCases';

/** Stores a page of changes together with its cursor. Unsent edits are in the outbox, which a page does not touch. */
export const applyCasePage = (database, { cases, removedCaseIds, cursor }) =>
  database.transaction(async (tx) => {
    await storeServerCases(tx, cases);
    await deleteServerCases(tx, removedCaseIds);
    await rebuildDerivedRows(tx, [...cases.map(({ id }) => id), ...removedCaseIds]);
    await setSyncValue(tx, 'cursor', cursor);
  });

/** Downloads each page after `cursor` while the previous one is stored. */
const pullRemainingPages = async ({ database, api }, cursor) => {
  let page = await fetchCasePage(api, cursor);
  while (page.hasMore) {
    // If the request fails first, this page is still stored before any later use of the database, since its transaction is already queued.
    [page] = await Promise.all([fetchCasePage(api, page.cursor), applyCasePage(database, page)]);
  }
  await applyCasePage(database, page);
};

export const pullChanges = async ({ database, api }) => {
  const firstPage = await fetchCasePage(api, await getSyncValue(database, 'cursor'));
  // The first page is stored alone, so that the queries of the first rows do not wait behind the second page's transaction.
  await applyCasePage(database, firstPage);
  if (firstPage.hasMore) await pullRemainingPages({ database, api }, firstPage.cursor);
};
