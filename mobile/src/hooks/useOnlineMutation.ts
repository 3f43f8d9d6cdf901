import { useMutation } from '@tanstack/react-query';

import { useToast } from '../components/ToastProvider';
import { useErrorMessage } from '../i18n';
import { useSyncNow } from './useSyncNow';

interface OnlineMutationOptions<Input, Result> {
  /** Called once the phone has pulled the change. */
  onSuccess?: (result: Result, input: Input) => unknown;
  /** With `inline` the caller shows `errorMessage` itself. */
  errorDisplay?: 'toast' | 'inline';
}

export interface OnlineMutation<Input> {
  /** Resolves to whether the request succeeded. Never rejects. */
  run: (input: Input) => Promise<boolean>;
  isPending: boolean;
  /** The input of the running request. */
  pendingInput: Input | undefined;
  error: Error | null;
  errorMessage: string | undefined;
}

/** Runs an administration request, which needs the server and is never queued. */
export function useOnlineMutation<Input = void, Result = unknown>(
  sendRequest: (input: Input) => Promise<Result>,
  { onSuccess, errorDisplay = 'toast' }: OnlineMutationOptions<Input, Result> = {},
): OnlineMutation<Input> {
  const syncNow = useSyncNow();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync, isPending, variables, error } = useMutation({
    mutationFn: sendRequest,
    onSuccess: async (result, input) => {
      await syncNow();
      await onSuccess?.(result, input);
    },
    onError: (failure) => {
      if (errorDisplay === 'toast') showToast({ message: getErrorMessage(failure), tone: 'error' });
    },
  });
  return {
    run: (input) =>
      mutateAsync(input).then(
        () => true,
        () => false,
      ),
    isPending,
    pendingInput: isPending ? variables : undefined,
    error,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
