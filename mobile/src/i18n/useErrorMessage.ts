import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '../api/errors';
import type { ErrorCode } from '../api/types';
import errorTexts from './de/errors.json';

/** A newer server may send a code that this build does not know. */
function isKnownCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && code in errorTexts.code;
}

/** Returns a function that words a thrown error, or a server error code, for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      if (error instanceof NetworkError) return t('offline');
      const code = error instanceof ApiError ? error.code : error;
      return isKnownCode(code) ? t(`code.${code}`) : t('unknown');
    },
    [t],
  );
}
