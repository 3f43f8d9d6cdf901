import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, ListGroup } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMember } from '../../../hooks/useMember';
import type { PropertyDetail } from '../../../storage/queries/properties';

/** Shows an administrator what the property still lacks for tasks and reports to reach someone. */
export function SetupHints({ property }: { property: PropertyDetail }): ReactElement | null {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const isAdmin = useMember().role === 'admin';
  const isReadOnly = useIsReadOnly();
  const lacksForeman = property.defaultForemanId === null;
  const lacksRecipient = property.recipients.length === 0;
  if (!isAdmin || isReadOnly || (!lacksForeman && !lacksRecipient)) return null;

  const propertyId = property.id;
  return (
    <ListGroup>
      {lacksForeman && (
        <IconRow
          icon="account-hard-hat-outline"
          tone="primary"
          title={t('setup.foreman')}
          subtitle={t('setup.foremanHint')}
          onPress={() =>
            navigation.navigate('PropertySettings', { propertyId, action: 'chooseForeman' })
          }
        />
      )}
      {lacksRecipient && (
        <IconRow
          icon="email-outline"
          tone="primary"
          title={t('setup.recipient')}
          subtitle={t('setup.recipientHint')}
          onPress={() =>
            navigation.navigate('PropertySettings', { propertyId, action: 'addRecipient' })
          }
        />
      )}
    </ListGroup>
  );
}
