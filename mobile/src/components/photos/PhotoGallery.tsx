import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { Photo } from '../../domain/photos';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { Text } from '../Text';
import { FittedPhoto } from './FittedPhoto';
import { FullScreenOverlay } from './FullScreenOverlay';

interface PhotoGalleryProps {
  photos: Photo[];
  initialIndex?: number;
  title?: string;
  caption?: string | null;
  onClose: () => void;
}

/** Full-screen photos to swipe through and zoom. It is open while mounted. */
export function PhotoGallery(props: PhotoGalleryProps): ReactElement {
  const { photos, initialIndex = 0, title, caption, onClose } = props;
  const { t } = useTranslation('photos');
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const position = t('position', { number: index + 1, total: photos.length });

  const footer = (
    <>
      {caption ? (
        <Text align="center" numberOfLines={4}>
          {caption}
        </Text>
      ) : null}
      {photos.length > 1 && (
        <Row justify="space-between">
          <IconButton
            icon="chevron-left"
            label={t('previous')}
            disabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <Text variant="secondary" aria-live="polite">
            {position}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('next')}
            disabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </Row>
      )}
    </>
  );

  return (
    <FullScreenOverlay title={title ?? t('title')} footer={footer} onClose={onClose}>
      {(bounds) => (
        <Gallery
          ref={galleryRef}
          data={photos}
          gap={spacing.lg}
          initialIndex={initialIndex}
          keyExtractor={(photo) => photo.key}
          renderItem={(photo) => <FittedPhoto photo={photo} bounds={bounds} />}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === 'down' && onClose()}
        />
      )}
    </FullScreenOverlay>
  );
}
