import { useMemo } from 'react';

import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './useLanguage';

export type { Formatters };

export function useFormat(): Formatters {
  const language = useLanguage();
  return useMemo(() => createFormatters(language), [language]);
}
