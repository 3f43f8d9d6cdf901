import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { Scanner } from './Scanner';

jest.mock('expo-camera', () => ({ CameraView: () => null }));

test("a scanned QR code's text is reported", () => {
  const onScan = jest.fn();
  render(<Scanner isTorchOn={false} onScan={onScan} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'label' });

  expect(onScan).toHaveBeenCalledWith('label');
});
