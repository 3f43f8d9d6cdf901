import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestCode } from '../../api/auth';
import { useLanguage } from '../../i18n';
import { useApiClient } from '../useApiClient';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  const locale = useLanguage();
  return useMutation({ mutationFn: (email) => requestCode(client, { email, locale }) });
}
