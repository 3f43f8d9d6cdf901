import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components';
import { parseDoorLabel } from '../domain/doorLabel';
import { parseForemanLink } from '../domain/foremanAccess';
import { useMember } from '../hooks/useMember';
import { useIncomingLink } from '../providers/IncomingLinkProvider';

/** Opens a door label's area. A foreman link never replaces the session of whoever is signed in. */
export function useSignedInLinks(): void {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const showToast = useToast();
  const { name } = useMember();
  useIncomingLink(parseDoorLabel, (areaId) => navigation.navigate('DoorLabel', { areaId }));
  useIncomingLink(parseForemanLink, () =>
    showToast({ message: t('link.alreadySignedIn', { name }) }),
  );
}
