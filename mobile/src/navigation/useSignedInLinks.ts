import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchForemanGreeting } from '../api/auth';
import { NetworkError } from '../api/errors';
import { useToast } from '../components';
import { parseDoorLabel } from '../domain/doorLabel';
import { parseForemanLink } from '../domain/foremanAccess';
import { useApiClient } from '../hooks/useApiClient';
import { useCompany } from '../hooks/useCompany';
import { useMember } from '../hooks/useMember';
import { useErrorMessage } from '../i18n';
import { useIncomingLink } from '../providers/IncomingLinkProvider';
import { useSignOut } from '../screens/settings/useSignOut';

/** Foremen open the app through their own link. Another foreman's link offers to switch accounts. */
function useForemanLinks(): void {
  const { t } = useTranslation('auth');
  const client = useApiClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();
  const { name, role } = useMember();
  const company = useCompany();
  const showCurrentMember = (): void => showToast({ message: t('link.signedInAs', { name }) });

  const { mutate: openLink } = useMutation({
    mutationFn: ({ linkToken }: { linkToken: string; reopenLink: () => void }) =>
      fetchForemanGreeting(client, linkToken),
    onSuccess: async ({ memberName, companyName }, { reopenLink }) => {
      const isOwnLink = role === 'foreman' && memberName === name && companyName === company.name;
      if (isOwnLink) return showCurrentMember();
      const isSignedOut = await signOut({
        title: t('link.switchTitle', { name: memberName }),
        message: t('link.switchMessage', { name }),
        confirmLabel: t('link.switch'),
      });
      if (isSignedOut) reopenLink();
    },
    onError: (error) => {
      if (error instanceof NetworkError) showCurrentMember();
      else showToast({ message: getErrorMessage(error), tone: 'error' });
    },
  });
  useIncomingLink(parseForemanLink, (linkToken, reopenLink) => openLink({ linkToken, reopenLink }));
}

/** Handles the links that open the app while a member is signed in. */
export function useSignedInLinks(): void {
  const navigation = useNavigation();
  useIncomingLink(parseDoorLabel, (areaId) => navigation.navigate('DoorLabel', { areaId }));
  useForemanLinks();
}
