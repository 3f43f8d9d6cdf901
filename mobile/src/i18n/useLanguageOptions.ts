import { useTranslation } from 'react-i18next';

import { languages, type Language } from './instance';

export function useLanguageOptions(): { value: Language; label: string }[] {
  const { t } = useTranslation('common');
  return languages.map((value) => ({ value, label: t(`language.${value}`) }));
}
