import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchForemanGreeting, signInForeman } from '../../api/auth';
import { ApiError, hasErrorCode } from '../../api/errors';
import type { ErrorCode, Schemas } from '../../api/types';
import { getLockSecondsLeft } from '../../domain/foremanAccess';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useApiClient } from '../useApiClient';
import { useCountdown } from '../useCountdown';
import { useSession } from '../useSession';
import { useSignIn } from './useSignIn';

interface ForemanSignIn {
  greeting: Schemas['ForemanGreeting'] | undefined;
  /** Set when no PIN can succeed until an administrator acts. */
  blockingCode: ErrorCode | null;
  lockSecondsLeft: number;
  error: Error | null;
  isSubmitting: boolean;
  submit: (pin: string, options: { onError: (error: Error) => void }) => void;
  clearError: () => void;
}

export function useForemanSignIn(linkToken: string): ForemanSignIn {
  const client = useApiClient();
  const { clock } = useAdapters();
  const signIn = useSignIn();
  const updateSettings = useSession((state) => state.updateSettings);
  const countdown = useCountdown();

  function startLock(lockedUntil: string | null | undefined): void {
    if (lockedUntil) countdown.start(getLockSecondsLeft(lockedUntil, clock.now()));
  }

  const { mutate: loadGreeting, ...greeting } = useMutation({
    mutationFn: (token: string) => fetchForemanGreeting(client, token),
    onSuccess: ({ locale, lockedUntil }) => {
      startLock(lockedUntil);
      return updateSettings({ language: locale });
    },
  });
  const attempt = useMutation({
    mutationFn: async (pin: string) => signIn(await signInForeman(client, { linkToken, pin })),
    onError: (error) => {
      if (error instanceof ApiError) startLock(error.body.lockedUntil);
    },
  });
  const { reset: clearError } = attempt;
  const isLocked = countdown.secondsLeft > 0;

  // The lock's error is outdated once its countdown ends.
  useEffect(() => (isLocked ? clearError : undefined), [isLocked, clearError]);

  useEffect(() => loadGreeting(linkToken), [linkToken, loadGreeting]);

  const refusal = [greeting.error, attempt.error].find((error) =>
    hasErrorCode(error, 'link_invalid', 'pin_reset_required'),
  );
  return {
    greeting: greeting.data,
    blockingCode: greeting.data?.pinResetRequired ? 'pin_reset_required' : (refusal?.code ?? null),
    lockSecondsLeft: countdown.secondsLeft,
    error: attempt.error,
    isSubmitting: attempt.isPending,
    submit: attempt.mutate,
    clearError,
  };
}
