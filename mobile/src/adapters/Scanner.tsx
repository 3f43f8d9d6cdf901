import { CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { ScannerProps } from './types';

const QR_CODES_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export function Scanner({ isTorchOn, onScan }: ScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_CODES_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
