import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { NetworkError } from '../../api/errors';
import type { Rendition } from '../../api/types';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useAppTheme } from '../../theme';
import { Icon } from '../Icon';

interface StoredImageProps {
  mediaKey: string;
  rendition?: Rendition;
  /** Gives the image its size and shape. */
  style?: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  accessibilityLabel?: string;
  /** Receives the image's own size in pixels. */
  onLoad?(size: { width: number; height: number }): void;
}

/** Shows a photo or signature from the phone, and downloads it first if it is not there. */
export function StoredImage({
  mediaKey,
  rendition = 'thumbnail',
  style,
  contentFit = 'cover',
  accessibilityLabel,
  onLoad,
}: StoredImageProps): ReactElement {
  const { t } = useTranslation('sync');
  const { colors } = useAppTheme();
  const { data: uri, error } = useMediaUri(mediaKey, rendition);
  const [undecodableUri, setUndecodableUri] = useState<string>();

  if (uri && uri !== undecodableUri) {
    return (
      <View style={[styles.frame, style]}>
        <Image
          source={{ uri }}
          recyclingKey={mediaKey}
          cachePolicy="memory"
          // A full rendition can be zoomed beyond the size of its view.
          allowDownscaling={rendition !== 'full'}
          contentFit={contentFit}
          accessibilityLabel={accessibilityLabel}
          onLoad={({ source }) => onLoad?.({ width: source.width, height: source.height })}
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  const hasFailed = Boolean(uri ?? error);
  const isOffline = error instanceof NetworkError;
  const failureLabel = isOffline ? t('image.offline') : t('image.failed');
  return (
    <View
      role="img"
      aria-label={hasFailed ? failureLabel : t('image.loading')}
      style={[styles.frame, { backgroundColor: colors.inset }, style]}
    >
      {hasFailed && (
        <Icon name={isOffline ? 'cloud-off-outline' : 'image-off-outline'} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
