import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getErrorMessage } from '../services/errorMessages';
import { useToast } from './toast';

const useErrorToast = () => {
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(error), { isError: true });
};

/** A react-query mutation for something that the user asked for. A failure shows as a toast. */
export const useAction = (mutationFn) => useMutation({ mutationFn, onError: useErrorToast() });

/** A mutation whose `mutate` is ignored while it runs. A second tap can arrive before `isPending` has rendered the button as busy. */
const useSubmission = (options) => {
  const isRunningRef = useRef(false);
  const mutation = useMutation({ ...options, onSettled: () => (isRunningRef.current = false) });
  const mutate = (variables, callbacks) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(variables, callbacks);
  };
  return { ...mutation, mutate };
};

/** The submission of a form that shows `error` itself, beside the text that the user typed. */
export const useFormAction = (mutationFn) => useSubmission({ mutationFn });

/** The submission of a form that shows a failure as a toast, because a banner could be scrolled out of view. */
export const useLongFormAction = (mutationFn) => useSubmission({ mutationFn, onError: useErrorToast() });
