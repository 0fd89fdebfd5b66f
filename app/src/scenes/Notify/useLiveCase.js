import { getCase } from '../../database/cases';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';

/** Returns the stored version of `initialCase`, for a sheet, whose props do not change after it opens. */
export const useLiveCase = (initialCase) => useDatabaseQuery(getCase, { caseId: initialCase.id }, ['cases']).data ?? initialCase;
