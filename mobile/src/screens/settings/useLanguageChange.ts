import { useTranslation } from 'react-i18next';

import { updateCompany } from '../../api/company';
import { updateProfile } from '../../api/profile';
import { useConfirm, useToast } from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useCompany } from '../../hooks/useCompany';
import { useMember } from '../../hooks/useMember';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useSession } from '../../hooks/useSession';
import type { Language } from '../../i18n';

type ChangeLanguage = (language: Language) => Promise<void>;

/** Asks first, since the server applies the company's language to every property's reports. */
export function useChangeCompanyLanguage(): ChangeLanguage {
  // Unlike `t`, `i18n.t` follows a change of the app's language within the same event.
  const { i18n } = useTranslation();
  const client = useApiClient();
  const confirm = useConfirm();
  const company = useCompany();
  const save = useOnlineMutation((locale: Language) => updateCompany(client, { locale }));
  return async (locale) => {
    if (locale === company.locale) return;
    const t = i18n.getFixedT(null, 'settings');
    const isConfirmed = await confirm({
      title: t(`reportLanguage.title.${locale}`),
      message: t('reportLanguage.message'),
      confirmLabel: t('reportLanguage.confirm'),
      cancelLabel: t(`reportLanguage.keep.${company.locale}`),
    });
    if (isConfirmed) await save.run(locale);
  };
}

/** The app switches at once, offline too. An administrator is asked whether reports follow. */
export function useChangeAppLanguage(): ChangeLanguage {
  const { t } = useTranslation('settings');
  const client = useApiClient();
  const showToast = useToast();
  const { email, role } = useMember();
  const { status } = useCompany();
  const updateSettings = useSession((state) => state.updateSettings);
  const changeCompanyLanguage = useChangeCompanyLanguage();
  const save = useOnlineMutation((locale: Language) => updateProfile(client, { locale }), {
    errorDisplay: 'inline',
  });
  return async (language) => {
    await updateSettings({ language });
    if (await save.run(language)) {
      if (role === 'admin' && status !== 'expired') await changeCompanyLanguage(language);
    } else if (email) {
      showToast({ message: t('profile.languageLocalOnly', { lng: language }) });
    }
  };
}
