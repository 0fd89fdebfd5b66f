import { useCallback, useEffect, useState } from 'react';
import { serializeRuns } from '../utils/taskQueue';
import { useAccount } from './session';

const INITIAL_RESULT = { data: undefined, isLoading: true, error: null };

/**
 * Runs `queryFunction(database, params)`, and again when `params` (compared as JSON) or one of `tables` changes.
 * `data` keeps the previous result meanwhile; `isLoading` is true only before the first one. `queryFunction` must be a stable reference.
 */
export const useDatabaseQuery = (queryFunction, params, tables) => {
  const { database } = useAccount();
  const [result, setResult] = useState(INITIAL_RESULT);
  const [refetchCount, setRefetchCount] = useState(0);
  const paramsJson = JSON.stringify(params ?? {});
  const tablesJson = JSON.stringify(tables);

  useEffect(() => {
    let isCurrent = true;
    const runQuery = serializeRuns(async () => {
      if (!isCurrent) return;
      try {
        const data = await queryFunction(database, JSON.parse(paramsJson));
        if (isCurrent) setResult({ data, isLoading: false, error: null });
      } catch (error) {
        if (isCurrent) setResult(({ data }) => ({ data, isLoading: false, error }));
      }
    });
    const unsubscribe = database.subscribe(JSON.parse(tablesJson), runQuery);
    runQuery();
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, queryFunction, paramsJson, tablesJson, refetchCount]);

  const refetch = useCallback(() => setRefetchCount((count) => count + 1), []);
  return { ...result, refetch };
};
