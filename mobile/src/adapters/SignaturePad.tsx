import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from './types';

/** Leaves only the canvas of the library's page: no frame, buttons or placeholder images. */
const CANVAS_ONLY_CSS = `
  body, .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    background: transparent; border: 0; box-shadow: none;
  }
  .m-signature-pad--footer, img { display: none; }
`;

export function SignaturePad(props: SignaturePadProps) {
  const { ref, accessibilityLabel, penColor, onChange, onDrawingChange } = props;
  const canvasRef = useRef<SignatureViewRef>(null);

  useImperativeHandle(ref, () => ({ clear: () => canvasRef.current?.clearSignature() }));

  function finishStroke(): void {
    onDrawingChange(false);
    canvasRef.current?.readSignature();
  }

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={styles.container}
      // Native touch events arrive before the WebView's messages, and also for a cancelled stroke.
      onTouchStart={() => onDrawingChange(true)}
      onTouchEnd={() => onDrawingChange(false)}
      onTouchCancel={finishStroke}
    >
      <SignatureCanvas
        ref={canvasRef}
        penColor={penColor}
        minWidth={1}
        maxWidth={3}
        webStyle={CANVAS_ONLY_CSS}
        webviewContainerStyle={styles.webView}
        // On Android this keeps an enclosing ScrollView from intercepting the stroke.
        nestedScrollEnabled
        onEnd={finishStroke}
        onOK={onChange}
        onClear={() => onChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  webView: { backgroundColor: 'transparent' },
});
