import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, IconTile, ListRow, Row } from '../../components';
import { NotSyncedBadge } from '../../components/sync/NotSyncedBadge';
import type { UnfinishedInspection } from '../../domain/overview';
import { spacing } from '../../theme';

export function InspectionRow({ inspection }: { inspection: UnfinishedInspection }): ReactElement {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const { areaId, areaName, colleagueName, ratedCount, pointCount, draftCount } = inspection;
  return (
    <ListRow
      title={t('inspection.continue', { areaName })}
      subtitle={`${inspection.propertyName} · ${t('inspection.rated', { ratedCount, pointCount })}`}
      leading={<IconTile icon="play-outline" />}
      onPress={() => navigation.navigate('Inspection', { areaId })}
    >
      {(colleagueName !== null || draftCount > 0 || inspection.isPending) && (
        <Row wrap gap={spacing.xs} style={styles.badges}>
          {colleagueName !== null && (
            <Badge icon="account-outline" tone="neutral" label={colleagueName} />
          )}
          {draftCount > 0 && (
            <Badge
              icon="pencil-outline"
              tone="warning"
              label={t('inspection.drafts', { count: draftCount })}
            />
          )}
          {inspection.isPending && <NotSyncedBadge />}
        </Row>
      )}
    </ListRow>
  );
}

/** Stands for the signed inspections that exist only on this phone. */
export function UnsentInspectionsRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('unsent', { count })}
      leading={<IconTile icon="clipboard-check-outline" tone="success" />}
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <Row style={styles.badges}>
        <NotSyncedBadge />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: spacing.xs } });
