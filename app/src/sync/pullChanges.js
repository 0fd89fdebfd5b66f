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

export const pullChanges = async ({ database, api }) => {
  let page = { cursor: await getSyncValue(database, 'cursor'), hasMore: true };
  while (page.hasMore) {
    page = await fetchCasePage(api, page.cursor);
    await applyCasePage(database, page);
  }
};
