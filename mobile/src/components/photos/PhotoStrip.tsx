import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '../../domain/photos';
import { radius, touchTarget } from '../../theme';
import { Row } from '../layout';
import { Touchable } from '../Touchable';
import { MarkedPhoto } from './MarkedPhoto';
import { PhotoGallery } from './PhotoGallery';

interface PhotoStripProps {
  photos: Photo[];
  size?: number;
  /** The gallery's title and caption. */
  title?: string;
  caption?: string | null;
}

/** A wrapping row of thumbnails that open the gallery. */
export function PhotoStrip(props: PhotoStripProps): ReactElement {
  const { photos, size = touchTarget.minimum } = props;
  const { t } = useTranslation('photos');
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.key}
          aria-label={t('position', { number: index + 1, total: photos.length })}
          onPress={() => setGalleryIndex(index)}
        >
          <MarkedPhoto
            photo={photo}
            style={{ borderRadius: radius.badge, height: size, width: size }}
          />
        </Touchable>
      ))}
      {galleryIndex !== null && (
        <PhotoGallery
          {...props}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(null)}
        />
      )}
    </Row>
  );
}
