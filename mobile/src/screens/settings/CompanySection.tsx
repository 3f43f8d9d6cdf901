import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateCompany } from '../../api/company';
import { IconRow, ListGroup, OptionSheet, SectionHeader } from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useCompany } from '../../hooks/useCompany';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguageOptions } from '../../i18n';
import { LogoRow } from './LogoRow';
import { NameSheet } from './NameSheet';
import { useChangeCompanyLanguage } from './useLanguageChange';

export function CompanySection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const client = useApiClient();
  const company = useCompany();
  const guard = useWriteGuard();
  const languageOptions = useLanguageOptions();
  const changeLanguage = useChangeCompanyLanguage();
  const [openSheet, setOpenSheet] = useState<'name' | 'language' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { locale } = company;
  return (
    <>
      <SectionHeader title={t('company.title')} />
      <ListGroup>
        <IconRow
          icon="domain"
          title={t('company.name')}
          subtitle={company.name}
          onPress={guard(() => setOpenSheet('name'))}
        />
        <LogoRow />
        <IconRow
          icon="web"
          title={t('company.language')}
          subtitle={t('company.languageHint', { language: t(`common:language.${locale}`) })}
          onPress={guard(() => setOpenSheet('language'))}
        />
        <IconRow
          icon="calendar-blank-outline"
          title={t('holidays.title')}
          subtitle={t('holidays.hint')}
          onPress={() => navigation.navigate('Holidays')}
        />
      </ListGroup>
      {openSheet === 'name' && (
        <NameSheet
          title={t('company.name')}
          name={company.name}
          saveName={(name) => updateCompany(client, { name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'language' && (
        <OptionSheet
          title={t('company.language')}
          options={languageOptions}
          value={locale}
          onSelect={changeLanguage}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
