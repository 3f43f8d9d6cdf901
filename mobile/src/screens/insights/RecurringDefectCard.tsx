import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecurringDefect } from '../../api/insights';
import { Badge, Card, Column, Icon, Row, Text, Touchable } from '../../components';
import { MarkedPhoto, PhotoGallery } from '../../components/photos';
import { toPhotos } from '../../domain/photos';
import { useFormat } from '../../i18n';
import { radius, spacing, useToneColors } from '../../theme';

type PointResult = RecurringDefect['results'][number];

function ResultPicture({ result }: { result: PointResult }): ReactElement {
  const isOk = result.result === 'ok';
  const tone = isOk ? 'success' : 'error';
  const { tint } = useToneColors(tone);
  const [photo] = toPhotos(result.photoKeys, result.photoMarks);
  if (photo && !isOk) return <MarkedPhoto photo={photo} style={styles.picture} />;
  return (
    <View style={[styles.picture, styles.centered, { backgroundColor: tint }]}>
      <Icon name={isOk ? 'check' : 'close'} color={tone} />
    </View>
  );
}

/** Opens the result's photos, or its inspection when it has none. */
function ResultTile({ result, title }: { result: PointResult; title: string }): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const date = useFormat().dayMonth(result.completedAt);
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  const photos = toPhotos(result.photoKeys, result.photoMarks);

  function openResult(): void {
    if (photos.length > 0) setIsGalleryOpen(true);
    else navigation.navigate('InspectionDetail', { inspectionId: result.inspectionId });
  }

  return (
    <>
      <Touchable
        aria-label={t(`recurring.result.${result.result}`, { date })}
        onPress={openResult}
        style={styles.tile}
      >
        <ResultPicture result={result} />
        <Text variant="caption" color="textSecondary" align="center">
          {date}
        </Text>
      </Touchable>
      {isGalleryOpen && (
        <PhotoGallery
          photos={photos}
          title={`${title} · ${date}`}
          caption={result.note}
          onClose={() => setIsGalleryOpen(false)}
        />
      )}
    </>
  );
}

/** Shows one tile per inspection, oldest first. */
export function RecurringDefectCard({ defect }: { defect: RecurringDefect }): ReactElement {
  const { t } = useTranslation('insights');
  const latestNote = defect.results.find((result) => result.result === 'deficient')?.note;
  const frequency = { deficient: defect.deficientCount, total: defect.results.length };
  return (
    <Card>
      <Column gap={spacing.xs}>
        <Text variant="bodyStrong">{defect.pointLabel}</Text>
        <Text variant="secondary" numberOfLines={3}>
          {[defect.areaName, latestNote].filter(Boolean).join(' · ')}
        </Text>
        <Badge tone="error" icon="repeat" label={t('recurring.frequency', frequency)} />
      </Column>
      <Row align="flex-start">
        {[...defect.results].reverse().map((result) => (
          <ResultTile key={result.inspectionId} result={result} title={defect.pointLabel} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs, maxWidth: '24%' },
  picture: { aspectRatio: 1, borderRadius: radius.badge },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
