import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../components';
import { MarkedPhoto } from '../../components/photos';
import type { Defect } from '../../domain/inspection';
import { toPhotos } from '../../domain/photos';
import { radius, spacing, touchTarget } from '../../theme';

const THUMBNAIL_COUNT = 2;

interface DefectPreviewProps {
  defect: Defect;
  pointLabel: string;
  onPress: () => void;
}

/** The first photos and the note of a saved defect, below its row. */
export function DefectPreview({ defect, pointLabel, onPress }: DefectPreviewProps): ReactElement {
  const { t } = useTranslation('inspection');
  const photos = toPhotos(defect.photoKeys, defect.photoMarks);
  return (
    <Touchable
      aria-label={t('defect.edit', { label: pointLabel })}
      accessibilityHint={defect.note ?? undefined}
      onPress={onPress}
      style={styles.preview}
    >
      {photos.slice(0, THUMBNAIL_COUNT).map((photo) => (
        <MarkedPhoto key={photo.key} photo={photo} style={styles.thumbnail} />
      ))}
      {photos.length > THUMBNAIL_COUNT && (
        <Text variant="label" color="textSecondary">
          +{photos.length - THUMBNAIL_COUNT}
        </Text>
      )}
      <Text variant="secondary" numberOfLines={2} style={styles.note}>
        {defect.note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    minHeight: touchTarget.minimum,
  },
  thumbnail: {
    borderRadius: radius.badge,
    height: touchTarget.minimum,
    width: touchTarget.minimum,
  },
  note: { flex: 1 },
});
