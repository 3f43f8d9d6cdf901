import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

/**
 * The real sheet crashes under Jest, and the library's mock renders its children while closed.
 * This modal renders them only between `present` and `dismiss`.
 */
function BottomSheetModal({ ref, children, footerComponent: Footer, onChange, onDismiss }) {
  const [isVisible, setIsVisible] = useState(false);
  const isPresented = useRef(false);

  function present() {
    isPresented.current = true;
    setIsVisible(true);
    onChange?.(0);
  }

  function dismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    setIsVisible(false);
    onChange?.(-1);
    onDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss, forceClose: dismiss }));

  if (!isVisible) return null;
  return (
    <View>
      {children}
      {Footer && <Footer />}
    </View>
  );
}

module.exports = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetModal,
  BottomSheetFooter: View,
  useBottomSheetScrollableCreator: () => undefined,
};
