import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '../../domain/marks';
import type { Photo } from '../../domain/photos';
import { useAppTheme } from '../../theme';
import { StoredImage } from '../sync/StoredImage';
import { MarkOverlay, type PhotoFit } from './MarkOverlay';

interface MarkedPhotoProps {
  photo: Photo;
  fit?: PhotoFit;
  rendition?: 'thumbnail' | 'full';
  accessibilityLabel?: string;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
  onLoad?: (photoSize: Size) => void;
}

/** A stored photo with its marks drawn over it. */
export function MarkedPhoto(props: MarkedPhotoProps): ReactElement {
  const { photo, fit = 'cover', rendition = 'thumbnail' } = props;
  const { colors } = useAppTheme();
  // A recycled list row receives another photo, to which the measured size does not apply.
  const [loaded, setLoaded] = useState<{ key: string; size: Size } | null>(null);
  return (
    <View style={[styles.frame, props.style]}>
      <StoredImage
        mediaKey={photo.key}
        rendition={rendition}
        contentFit={fit}
        accessibilityLabel={props.accessibilityLabel}
        // The default placeholder is invisible on the screen's background.
        style={[StyleSheet.absoluteFill, fit === 'cover' && { backgroundColor: colors.skeleton }]}
        onLoad={(size) => {
          setLoaded({ key: photo.key, size });
          props.onLoad?.(size);
        }}
      />
      {loaded?.key === photo.key && photo.marks.length > 0 && (
        <MarkOverlay marks={photo.marks} photoSize={loaded.size} fit={fit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
