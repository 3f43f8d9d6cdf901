import { useImperativeHandle, useRef, type CSSProperties, type PointerEvent } from 'react';

import type { SignaturePadProps } from '../../mobile/src/adapters/types';

const PIXEL_RATIO = 2;
const LINE_WIDTH = 2.5;

const canvasStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  touchAction: 'none',
};

type CanvasEvent = PointerEvent<HTMLCanvasElement>;

/** Stands in for the WebView signature pad. */
export function CanvasSignaturePad(props: SignaturePadProps) {
  const { ref, accessibilityLabel, penColor, onChange, onDrawingChange } = props;
  // Null until the first stroke, when the canvas has its final size.
  const contextRef = useRef<CanvasRenderingContext2D | null>(null);

  useImperativeHandle(ref, () => ({
    clear() {
      contextRef.current?.reset();
      contextRef.current = null;
      onChange(null);
    },
  }));

  function createContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
    canvas.width = canvas.clientWidth * PIXEL_RATIO;
    canvas.height = canvas.clientHeight * PIXEL_RATIO;
    const context = canvas.getContext('2d')!;
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.strokeStyle = penColor;
    context.lineWidth = LINE_WIDTH;
    context.lineCap = context.lineJoin = 'round';
    return context;
  }

  function startStroke({ currentTarget, pointerId, nativeEvent }: CanvasEvent): void {
    currentTarget.setPointerCapture(pointerId);
    contextRef.current ??= createContext(currentTarget);
    contextRef.current.beginPath();
    contextRef.current.moveTo(nativeEvent.offsetX, nativeEvent.offsetY);
    onDrawingChange(true);
  }

  function extendStroke({ currentTarget, pointerId, nativeEvent }: CanvasEvent): void {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    contextRef.current?.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
    contextRef.current?.stroke();
  }

  function finishStroke({ currentTarget }: CanvasEvent): void {
    onDrawingChange(false);
    onChange(currentTarget.toDataURL('image/png'));
  }

  return (
    <canvas
      aria-label={accessibilityLabel}
      style={canvasStyle}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={finishStroke}
    />
  );
}
