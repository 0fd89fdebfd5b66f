import { useQuery } from '@tanstack/react-query';
import { findOwnCaseByCnr } from '../../database/cases';
import { previewCase } from '../../services/cases';
import { useAccount } from '../../state/session';
import { useSyncStatus } from '../../state/syncStatus';
import { isValidCnr } from '../../utils/cnr';

const lookUpCnr = async (account, { cnr, isOnline }) => {
  const existingCase = await findOwnCaseByCnr(account.database, { cnr });
  if (existingCase) return { status: 'duplicate', caseId: existingCase.id };
  if (!isOnline) return { status: 'offline' };
  return { status: 'found', record: await previewCase(account, { cnr }) };
};

/**
 * Looks `cnr` up as soon as it is valid. `status` is one of incomplete, loading, duplicate (with `caseId`), offline,
 * found (with `record`), notFound and failed (with `error` and `retry`).
 */
export const useCnrLookup = (cnr) => {
  const account = useAccount();
  const { isOnline } = useSyncStatus();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['cnrLookup', cnr, isOnline],
    queryFn: () => lookUpCnr(account, { cnr, isOnline }),
    enabled: isValidCnr(cnr),
  });

  if (!isValidCnr(cnr)) return { status: 'incomplete' };
  if (isFetching) return { status: 'loading' };
  if (error) return error.status === 404 ? { status: 'notFound' } : { status: 'failed', error, retry: refetch };
  return data;
};
