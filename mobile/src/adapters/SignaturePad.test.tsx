import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { SignaturePad } from './SignaturePad';

const mockInjectJavaScript = jest.fn();

// The signature library itself runs; only the native WebView below it is replaced.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View testID="webView" {...props} />;
  }
  return { WebView };
});

function renderPad() {
  const props = { ref: createRef(), onChange: jest.fn(), onDrawingChange: jest.fn() };
  render(<SignaturePad accessibilityLabel="Signature" penColor="#001D66" {...props} />);
  return props;
}

function postMessage(data: string) {
  fireEvent(screen.getByTestId('webView'), 'message', { nativeEvent: { data } });
}

test('the image is requested after a stroke and reported', () => {
  const { onChange } = renderPad();

  postMessage('END');
  postMessage('data:image/png;base64,AQID');

  expect(mockInjectJavaScript).toHaveBeenCalledWith('readSignature();true;');
  expect(onChange).toHaveBeenCalledWith('data:image/png;base64,AQID');
});

test('clearing reports null', () => {
  const { ref, onChange } = renderPad();

  ref.current.clear();
  postMessage('CLEAR');

  expect(mockInjectJavaScript).toHaveBeenCalledWith('clearSignature();true;');
  expect(onChange).toHaveBeenCalledWith(null);
});

test.each(['touchEnd', 'touchCancel'])('drawing lasts from touchStart to %s', (endEvent) => {
  const { onDrawingChange } = renderPad();

  fireEvent(screen.getByLabelText('Signature'), 'touchStart');
  fireEvent(screen.getByLabelText('Signature'), endEvent);

  expect(onDrawingChange.mock.calls).toEqual([[true], [false]]);
});

test('a stroke scrolls neither the page in the WebView nor the screen around it', () => {
  renderPad();

  expect(screen.getByTestId('webView').props).toMatchObject({
    scrollEnabled: false,
    nestedScrollEnabled: true,
  });
});
