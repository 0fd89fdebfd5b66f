import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../services/errorMessages';
import { useToast } from './toast';

/** A react-query mutation for something that the user asked for. A failure shows as a toast. */
export const useAction = (mutationFn) => {
  const showToast = useToast();
  return useMutation({ mutationFn, onError: (error) => showToast(getErrorMessage(error), { isError: true }) });
};

/** The same for a form, which shows `error` itself, beside the text that the user typed. */
export const useFormAction = (mutationFn) => useMutation({ mutationFn });
