import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteRecipient } from '../../../api/properties';
import type { Recipient } from '../../../api/types';
import { Avatar, IconButton, IconRow, ListGroup, ListRow, Row } from '../../../components';
import { useApiClient } from '../../../hooks/useApiClient';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { PropertyDetail } from '../../../storage/queries/properties';
import { spacing } from '../../../theme';
import { useDeletion } from '../shared/useDeletion';
import { RecipientSheet } from './RecipientSheet';

interface RecipientListProps {
  property: PropertyDetail;
  isInitiallyAdding: boolean;
}

export function RecipientList({ property, isInitiallyAdding }: RecipientListProps): ReactElement {
  const { t } = useTranslation('properties');
  const client = useApiClient();
  const guard = useWriteGuard();
  const confirmDeletion = useDeletion();
  const [editor, setEditor] = useState<{ recipient?: Recipient } | null>(
    isInitiallyAdding ? {} : null,
  );

  function removeRecipient({ id, email }: Recipient): Promise<void> {
    return confirmDeletion({
      name: email,
      message: t('recipients.deleteMessage'),
      sendRequest: () => deleteRecipient(client, id),
    });
  }

  return (
    <>
      <ListGroup>
        {property.recipients.map((recipient) => (
          <Row key={recipient.id} gap={0} style={{ paddingRight: spacing.xs }}>
            <ListRow
              title={recipient.name ?? recipient.email}
              subtitle={recipient.name ? recipient.email : undefined}
              leading={<Avatar name={recipient.name ?? recipient.email} />}
              chevron={false}
              onPress={guard(() => setEditor({ recipient }))}
              style={{ flex: 1, paddingRight: 0 }}
            />
            <IconButton
              icon="trash-can-outline"
              color="textSecondary"
              label={t('recipients.remove', { email: recipient.email })}
              onPress={guard(() => removeRecipient(recipient))}
            />
          </Row>
        ))}
        <IconRow
          icon="plus"
          tone="primary"
          title={t('recipients.add')}
          subtitle={property.recipients.length === 0 ? t('recipients.none') : undefined}
          chevron={false}
          onPress={guard(() => setEditor({}))}
        />
      </ListGroup>
      {editor && (
        <RecipientSheet
          property={property}
          recipient={editor.recipient}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
