import { formatCount } from './text';

/** Returns `rows` as CardList items under a heading that counts them, or nothing without rows. */
export const buildListSection = (heading, rows, rowName) =>
  rows.length > 0 ? [{ heading, detail: formatCount(rows.length, rowName) }, ...rows] : [];
