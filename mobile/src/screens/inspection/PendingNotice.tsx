import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '../../components';
import { NotSyncedBadge } from '../../components/sync/NotSyncedBadge';
import { spacing } from '../../theme';

/** Explains what a completed inspection lacks until it has synced. */
export function PendingNotice(): ReactElement {
  const { t } = useTranslation('inspection');
  return (
    <Column gap={spacing.xs}>
      <NotSyncedBadge />
      <Text variant="secondary">{t('pdf.pending')}</Text>
    </Column>
  );
}
