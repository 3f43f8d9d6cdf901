import type { ReactElement } from 'react';

import { useErrorMessage } from '../i18n/useErrorMessage';
import { Banner } from './Banner';

/** Explains a failed request. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="error" message={getErrorMessage(error)} /> : null;
}
