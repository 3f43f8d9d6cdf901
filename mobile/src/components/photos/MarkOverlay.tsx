import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Mark } from '../../api/types';
import { createMarkPath, fitSize, getStrokeWidth, type Size } from '../../domain/marks';
import { useAppTheme } from '../../theme';

/** Keeps a mark visible on a red or dark background. */
const OUTLINE_SCALE = 1.6;
const VIEW_BOX_BOUNDS = { width: 1000, height: 1000 };

export type PhotoFit = 'cover' | 'contain';

interface MarkOverlayProps {
  marks: Mark[];
  /** Only the aspect ratio matters. */
  photoSize: Size;
  fit: PhotoFit;
}

/** Fills its parent, and is cropped or letterboxed exactly like an image with the same `fit`. */
export function MarkOverlay({ marks, photoSize, fit }: MarkOverlayProps): ReactElement {
  const { colors } = useAppTheme();
  const size = fitSize(photoSize, VIEW_BOX_BOUNDS);
  const path = marks.map((mark) => createMarkPath(mark, size)).join('');
  const strokeWidth = getStrokeWidth(size);
  return (
    <View testID="photo-marks" aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${size.width} ${size.height}`}
        preserveAspectRatio={fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} stroke={colors.paper} strokeWidth={strokeWidth * OUTLINE_SCALE} />
          <Path d={path} stroke={colors.mark} strokeWidth={strokeWidth} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
