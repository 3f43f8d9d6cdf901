import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSize, type Size } from '../../domain/marks';
import type { Photo } from '../../domain/photos';
import { MarkedPhoto } from './MarkedPhoto';

/** The placeholder's aspect ratio until the photo has loaded. */
const DEFAULT_PHOTO_SIZE = { width: 4, height: 3 };

interface FittedPhotoProps {
  photo: Photo;
  bounds: Size;
  /** Rendered above the photo once it has loaded. Receives the displayed size. */
  children?: (size: Size) => ReactNode;
}

/** The whole photo, as large as `bounds` allows, in a view of exactly the photo's shape. */
export function FittedPhoto({ photo, bounds, children }: FittedPhotoProps): ReactElement {
  const [photoSize, setPhotoSize] = useState<Size | null>(null);
  const size = fitSize(photoSize ?? DEFAULT_PHOTO_SIZE, bounds);
  return (
    <View style={styles.frame}>
      <MarkedPhoto
        photo={photo}
        fit="contain"
        rendition="full"
        style={size}
        onLoad={setPhotoSize}
      />
      {photoSize && children?.(size)}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center' } });
