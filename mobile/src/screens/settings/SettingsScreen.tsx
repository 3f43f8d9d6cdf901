import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AdministrationNotice,
  Header,
  ListGroup,
  Screen,
  ScrollContent,
  TabHeader,
  Text,
} from '../../components';
import { useMember } from '../../hooks/useMember';
import { CompanySection } from './CompanySection';
import { DataSection } from './DataSection';
import { ProfileSection } from './ProfileSection';
import { SignOutButton } from './SignOutButton';
import { SyncStatusRow } from './SyncStatusRow';

function SettingsContent(): ReactElement {
  const { t } = useTranslation('settings');
  const { role } = useMember();
  return (
    <ScrollContent>
      <AdministrationNotice />
      <ProfileSection />
      {role === 'foreman' && (
        <ListGroup>
          <SyncStatusRow />
        </ListGroup>
      )}
      {role === 'admin' && <CompanySection />}
      <DataSection />
      <SignOutButton />
      <Text variant="secondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScrollContent>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('title')} />}>
      <SettingsContent />
    </Screen>
  );
}

/** The foreman's second tab. */
export function SettingsTabScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <SettingsContent />
    </Screen>
  );
}
