import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { Mark, MarkPoint } from '../../api/types';
import { createMark, type MarkKind, type Size } from '../../domain/marks';
import { MarkOverlay } from './MarkOverlay';

interface MarkCanvasProps {
  kind: MarkKind;
  /** The displayed size of the photo that the canvas covers. */
  size: Size;
  onDraw: (mark: Mark) => void;
}

/** Turns each drag into a mark, and previews it while the finger is down. */
export function MarkCanvas({ kind, size, onDraw }: MarkCanvasProps): ReactElement {
  const { t } = useTranslation('photos');
  const drag = useRef({ origin: { x: 0, y: 0 }, touches: [] as MarkPoint[] });
  const [preview, setPreview] = useState<Mark | null>(null);

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX: x, locationY: y } = nativeEvent;
    // On Android, locationX and locationY are wrong once the finger leaves the view.
    drag.current = { origin: { x: pageX - x, y: pageY - y }, touches: [{ x, y }] };
  }

  function extendDrag({ nativeEvent }: GestureResponderEvent): void {
    const { origin, touches } = drag.current;
    touches.push({ x: nativeEvent.pageX - origin.x, y: nativeEvent.pageY - origin.y });
    setPreview(createMark(kind, touches, size));
  }

  function finishDrag(): void {
    const mark = createMark(kind, drag.current.touches, size);
    if (mark) onDraw(mark);
    setPreview(null);
  }

  return (
    <View
      accessible
      aria-label={t('marks.canvas')}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={extendDrag}
      onResponderRelease={finishDrag}
      onResponderTerminate={finishDrag}
    >
      {preview && <MarkOverlay marks={[preview]} photoSize={size} fit="contain" />}
    </View>
  );
}
