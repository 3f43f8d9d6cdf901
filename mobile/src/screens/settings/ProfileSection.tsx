import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProfile, type ProfileUpdate } from '../../api/profile';
import {
  IconRow,
  IconTile,
  ListGroup,
  OptionSheet,
  SectionHeader,
  SwitchRow,
} from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useMember } from '../../hooks/useMember';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useLanguage, useLanguageOptions } from '../../i18n';
import { NameSheet } from './NameSheet';
import { useChangeAppLanguage } from './useLanguageChange';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const client = useApiClient();
  const member = useMember();
  const language = useLanguage();
  const languageOptions = useLanguageOptions();
  const changeLanguage = useChangeAppLanguage();
  const update = useOnlineMutation((changes: ProfileUpdate) => updateProfile(client, changes));
  const [openSheet, setOpenSheet] = useState<'name' | 'language' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <SectionHeader title={t('profile.title')} />
      <ListGroup>
        <IconRow
          icon="account-outline"
          title={t('profile.name')}
          subtitle={[member.name, member.email].filter(Boolean).join('\n')}
          onPress={() => setOpenSheet('name')}
        />
        <IconRow
          icon="translate"
          title={t('profile.language')}
          subtitle={t(`common:language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        {member.role === 'siteManager' && (
          <SwitchRow
            leading={<IconTile icon="email-outline" />}
            title={t('profile.morningEmail')}
            subtitle={t('profile.morningEmailHint')}
            // Shows the requested position while the request runs.
            value={update.pendingInput?.morningEmailEnabled ?? member.morningEmailEnabled}
            onValueChange={(morningEmailEnabled) => update.run({ morningEmailEnabled })}
          />
        )}
      </ListGroup>
      {openSheet === 'name' && (
        <NameSheet
          title={t('profile.name')}
          name={member.name}
          saveName={(name) => updateProfile(client, { name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'language' && (
        <OptionSheet
          title={t('profile.language')}
          options={languageOptions}
          value={language}
          onSelect={changeLanguage}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
