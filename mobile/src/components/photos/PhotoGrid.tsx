import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../domain/limits';
import type { Photo } from '../../domain/photos';
import { radius, spacing, touchTarget, useAppTheme } from '../../theme';
import { useConfirm } from '../ConfirmProvider';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { PressHandler } from '../useExclusivePress';
import { MarkedPhoto } from './MarkedPhoto';
import { PhotoGallery } from './PhotoGallery';

const CAMERA_ICON_SIZE = 28;
const CORNER_ICON_DIAMETER = 26;

interface PhotoGridProps {
  photos: Photo[];
  /** The gallery's title. */
  title?: string;
  /** Shows the camera tile while there is room for another photo. */
  onAdd?: PressHandler;
  /** Shows progress on the camera tile. */
  isAdding?: boolean;
  onRemove?: (key: string) => unknown;
  /** Replaces the gallery with an editor, and shows a pencil on each photo. */
  onEdit?: (key: string) => void;
}

function CornerIcon({ name }: { name: IconName }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.cornerIcon, { backgroundColor: colors.scrim }]}>
      <Icon name={name} size={16} color="onOverlay" />
    </View>
  );
}

interface AddPhotoTileProps {
  photoCount: number;
  isBusy: boolean;
  onPress: PressHandler;
}

function AddPhotoTile(props: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation('photos');
  const { colors } = useAppTheme();
  const isFirst = props.photoCount === 0;
  const count = t('count', { number: props.photoCount, total: MAX_PHOTO_COUNT });
  return (
    <View style={[styles.cell, isFirst && styles.wideCell]}>
      <Touchable
        aria-label={`${t('add')}, ${count}`}
        aria-busy={props.isBusy}
        disabled={props.isBusy}
        onPress={props.onPress}
        style={[styles.tile, styles.addTile, { backgroundColor: colors.primaryTint }]}
      >
        {props.isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
        ) : (
          <Icon name="camera-outline" size={CAMERA_ICON_SIZE} color="primary" />
        )}
        <Text variant="badge" color="primary" align="center" maxFontSizeMultiplier={1.1}>
          {t('add')}
        </Text>
        <Text variant="caption" color="primary" maxFontSizeMultiplier={1.1}>
          {count}
        </Text>
      </Touchable>
    </View>
  );
}

/** Square photos in three columns. */
export function PhotoGrid({
  photos,
  title,
  onAdd,
  isAdding = false,
  onRemove,
  onEdit,
}: PhotoGridProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const confirm = useConfirm();
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);

  async function confirmRemoval(key: string, number: number): Promise<void> {
    const title = t('removeQuestion', { number });
    if (await confirm({ title, confirmLabel: t('common:remove'), destructive: true }))
      onRemove?.(key);
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const position = { number: index + 1, total: photos.length };
        return (
          <View key={photo.key} style={styles.cell}>
            <Touchable
              aria-label={onEdit ? t('edit', position) : t('position', position)}
              onPress={() => (onEdit ? onEdit(photo.key) : setGalleryIndex(index))}
              style={styles.tile}
            >
              <MarkedPhoto photo={photo} style={styles.tile} />
              {onEdit && (
                <View style={styles.editHint}>
                  <CornerIcon name="pencil-outline" />
                </View>
              )}
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={t('remove', position)}
                onPress={() => confirmRemoval(photo.key, position.number)}
                style={styles.removeButton}
              >
                <CornerIcon name="close" />
              </Touchable>
            )}
          </View>
        );
      })}
      {onAdd && photos.length < MAX_PHOTO_COUNT && (
        <AddPhotoTile photoCount={photos.length} isBusy={isAdding} onPress={onAdd} />
      )}
      {galleryIndex !== null && (
        <PhotoGallery
          photos={photos}
          title={title}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { aspectRatio: 1, padding: spacing.xs, width: '33.33%' },
  wideCell: { aspectRatio: 3, width: '100%' },
  tile: { borderRadius: radius.control, flex: 1 },
  addTile: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
  spinner: { height: CAMERA_ICON_SIZE },
  cornerIcon: {
    alignItems: 'center',
    borderRadius: CORNER_ICON_DIAMETER / 2,
    height: CORNER_ICON_DIAMETER,
    justifyContent: 'center',
    width: CORNER_ICON_DIAMETER,
  },
  editHint: { bottom: 7, left: 7, position: 'absolute' },
  removeButton: {
    alignItems: 'center',
    height: touchTarget.minimum,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: 0,
    width: touchTarget.minimum,
  },
});
