import { useQuery } from '@tanstack/react-query';
import { findOwnCaseByCnr } from '../database/cases';
import { previewCase } from '../services/cases';
import { isValidCnr } from '../utils/cnr';
import { useAccount, useUser } from './session';
import { useSyncStatus } from './syncStatus';

const lookUpCnr = async (account, { cnr, isOnline, hasCourtSource }) => {
  const existingCase = await findOwnCaseByCnr(account.database, { cnr });
  if (existingCase) return { status: 'duplicate', caseId: existingCase.id };
  if (!isOnline) return { status: 'offline' };
  if (!hasCourtSource) return { status: 'needsPortal' };
  return { status: 'found', record: await previewCase(account, { cnr }) };
};

/**
 * Looks `cnr` up as soon as it is valid. `status` is one of incomplete, loading, duplicate (with `caseId`), offline,
 * needsPortal, found (with `record`), notFound and failed (with `error` and `retry`). `portalLookup` is what the portal last returned.
 */
export const useCnrLookup = (cnr, portalLookup) => {
  const account = useAccount();
  const hasCourtSource = useUser().capabilities.courtSource;
  const { isOnline } = useSyncStatus();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['cnrLookup', cnr, isOnline, hasCourtSource],
    queryFn: () => lookUpCnr(account, { cnr, isOnline, hasCourtSource }),
    enabled: isValidCnr(cnr),
  });

  if (!isValidCnr(cnr)) return { status: 'incomplete' };
  if (portalLookup?.cnr === cnr) return portalLookup;
  if (isFetching) return { status: 'loading' };
  if (error) return error.status === 404 ? { status: 'notFound' } : { status: 'failed', error, retry: refetch };
  return data;
};
