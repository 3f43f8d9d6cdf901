import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Task } from '../../api/types';
import { Column, Icon, Row, Text, Touchable } from '../../components';
import { PhotoGallery } from '../../components/photos';
import { countDaysBetween, getBerlinDate } from '../../domain/calendar';
import { toPhotos, type Photo } from '../../domain/photos';
import { needsRework } from '../../domain/taskStatus';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../i18n';
import { radius, spacing, useAppTheme } from '../../theme';
import { TaskPhoto } from './TaskPhoto';

const DAYS_PER_WEEK = 7;
const SINGLE_ASPECT_RATIO = 4 / 3;
const PAIR_ASPECT_RATIO = 4 / 5;

interface PhotoPanelProps {
  label: string;
  takenAt: string;
  photos: Photo[];
  aspectRatio: number;
  /** The gallery's caption. */
  caption?: string | null;
}

/** Shows the first photo, and opens all of them in the gallery. */
function PhotoPanel({
  label,
  takenAt,
  photos,
  aspectRatio,
  caption,
}: PhotoPanelProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { colors } = useAppTheme();
  const format = useFormat();
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  const isRecent = countDaysBetween(getBerlinDate(takenAt), useToday()) < DAYS_PER_WEEK;
  const picture = <TaskPhoto photo={photos[0]} rendition="full" style={{ aspectRatio }} />;
  return (
    <Column gap={spacing.sm} flex>
      {photos.length === 0 ? (
        picture
      ) : (
        <Touchable
          aria-label={t('detail.openPhotos', { label, count: photos.length })}
          onPress={() => setIsGalleryOpen(true)}
        >
          {picture}
          <Row gap={spacing.xs} style={[styles.hint, { backgroundColor: colors.scrim }]}>
            <Icon
              name={photos.length > 1 ? 'image-multiple-outline' : 'magnify-plus-outline'}
              size={18}
              color="onOverlay"
            />
            {photos.length > 1 && (
              <Text variant="badge" color="onOverlay">
                {photos.length}
              </Text>
            )}
          </Row>
        </Touchable>
      )}
      <Text variant="secondary">
        <Text variant="label">{label}</Text>{' '}
        {isRecent ? format.weekdayTime(takenAt) : format.date(takenAt)}
      </Text>
      {isGalleryOpen && (
        <PhotoGallery
          photos={photos}
          title={label}
          caption={caption}
          onClose={() => setIsGalleryOpen(false)}
        />
      )}
    </Column>
  );
}

/** The defect, and beside it the rework once that is reported. */
export function TaskPhotos({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('tasks');
  const photos = toPhotos(task.photoKeys, task.photoMarks);
  const defect = { photos, takenAt: task.foundAt, caption: task.note };
  if (needsRework(task) || task.doneAt === null) {
    return photos.length === 0 ? null : (
      <Row>
        <PhotoPanel {...defect} label={t('detail.defect')} aspectRatio={SINGLE_ASPECT_RATIO} />
      </Row>
    );
  }
  return (
    <Row align="flex-start">
      <PhotoPanel {...defect} label={t('detail.before')} aspectRatio={PAIR_ASPECT_RATIO} />
      <PhotoPanel
        label={t('detail.after')}
        takenAt={task.doneAt}
        photos={toPhotos(task.donePhotoKeys)}
        aspectRatio={PAIR_ASPECT_RATIO}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: {
    borderRadius: radius.badge,
    bottom: spacing.sm,
    padding: spacing.xs,
    position: 'absolute',
    right: spacing.sm,
  },
});
