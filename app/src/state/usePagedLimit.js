import { useState } from 'react';

const PAGE_SIZE = 50;

/**
 * Returns the row `limit` of a list's query, and `loadMore(rowCount)`, which raises it when the loaded rows have filled it.
 * The limit starts again at one page when `resetKey` changes.
 */
export const usePagedLimit = (resetKey) => {
  const [paging, setPaging] = useState({ resetKey, limit: PAGE_SIZE });
  const limit = paging.resetKey === resetKey ? paging.limit : PAGE_SIZE;

  const loadMore = (rowCount) => {
    // The query reads every row again, so doubling keeps the total work linear.
    if (rowCount >= limit) setPaging({ resetKey, limit: limit * 2 });
  };

  return { limit, loadMore };
};
