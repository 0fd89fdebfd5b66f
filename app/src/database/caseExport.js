import { IS_NOT_SHARED_DUPLICATE } from './agenda';
import { parseListRow } from './caseList';
import { findMatchingCaseIds } from './search';

/** @typedef {{dateField: 'nextHearing' | 'filingDate', from: string | null, to: string | null, query: string}} ExportFilter */

const FILING_DATE = "header ->> 'filingDate'";

// ?1 is the ids that match the text.
const MATCHING_CASES = `(SELECT *, id AS case_id FROM cases WHERE id IN (SELECT value FROM json_each(?1)) AND ${IS_NOT_SHARED_DUPLICATE})`;
// ?2 and ?3 are the first and the last day. Either can be null, and without both a case needs no date.
const IN_RANGE = "BETWEEN coalesce(?2, '0001-01-01') AND coalesce(?3, '9999-12-31')";
const HAS_NO_RANGE = 'coalesce(?2, ?3) IS NULL';

const DATE_FIELDS = {
  nextHearing: {
    condition: `${HAS_NO_RANGE} OR effective_next_hearing ${IN_RANGE} OR conflicting_next_hearing ${IN_RANGE}`,
    order: "status = 'disposed', effective_next_hearing NULLS LAST",
  },
  filingDate: { condition: `${HAS_NO_RANGE} OR ${FILING_DATE} ${IN_RANGE}`, order: `${FILING_DATE} NULLS LAST` },
};

const buildParams = async (database, { query, from, to }) => [JSON.stringify(await findMatchingCaseIds(database, { query })), from, to];

/**
 * Returns `caseCount`, the size of the export, and `missingFilingDateCount`, the cases that match the text and have no filing date.
 * @param {ExportFilter} filter
 */
export const countExportCases = async (database, filter) => {
  const [counts] = await database.query(
    `SELECT
      count(*) FILTER (WHERE ${DATE_FIELDS[filter.dateField].condition}) AS caseCount,
      count(*) FILTER (WHERE ${FILING_DATE} IS NULL) AS missingFilingDateCount
    FROM ${MATCHING_CASES}`,
    await buildParams(database, filter)
  );
  return counts;
};

/**
 * Returns list rows in the order of the filter's date field.
 * @param {ExportFilter} filter
 */
export const listExportCases = async (database, filter) => {
  const { condition, order } = DATE_FIELDS[filter.dateField];
  const rows = await database.query(
    `SELECT header FROM ${MATCHING_CASES} WHERE ${condition} ORDER BY ${order}, sort_key, id`,
    await buildParams(database, filter)
  );
  return rows.map(parseListRow);
};
