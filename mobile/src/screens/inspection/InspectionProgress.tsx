import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../../components';
import { NotSyncedBadge } from '../../components/sync/NotSyncedBadge';
import { countResults } from '../../domain/inspection';
import type { AreaChecklist } from '../../storage/queries/inspection';
import { spacing, useAppTheme } from '../../theme';

const BAR_HEIGHT = 6;

export function InspectionProgress({ checklist }: { checklist: AreaChecklist }): ReactElement {
  const { t } = useTranslation('inspection');
  const { colors } = useAppTheme();
  const { okCount, deficientCount } = countResults(checklist.entries.map(({ rating }) => rating));
  const counts = { ratedCount: okCount + deficientCount, total: checklist.entries.length };
  return (
    <Row gap={spacing.md} style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={t('progressLabel', counts)}
        aria-valuemin={0}
        aria-valuemax={counts.total}
        aria-valuenow={counts.ratedCount}
        style={[styles.bar, { backgroundColor: colors.divider }]}
      >
        <View style={{ backgroundColor: colors.success, flex: okCount }} />
        <View style={{ backgroundColor: colors.error, flex: deficientCount }} />
        <View style={{ flex: counts.total - counts.ratedCount }} />
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.3} aria-hidden>
        {t('progress', counts)}
      </Text>
      {checklist.inspection?.isPending && <NotSyncedBadge />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // As tall as the badge, so that the rows stay under the thumb when it appears.
  row: { minHeight: 24 },
  bar: {
    borderRadius: BAR_HEIGHT / 2,
    flex: 1,
    flexDirection: 'row',
    height: BAR_HEIGHT,
    minWidth: 40,
    overflow: 'hidden',
  },
});
