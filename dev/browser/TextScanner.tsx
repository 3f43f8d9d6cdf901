import { StyleSheet, TextInput, View } from 'react-native';

import type { ScannerProps } from '../../mobile/src/adapters/types';

/** Stands in for the camera: submitting the input scans its text. */
export function TextScanner({ onScan }: ScannerProps) {
  return (
    <View style={styles.preview}>
      <TextInput
        autoFocus
        aria-label="QR code text"
        placeholder="Paste a QR code's text"
        placeholderTextColor="#A6A6A6"
        style={styles.input}
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#262626',
  },
  input: { width: 200, padding: 12, color: '#FFFFFF', textAlign: 'center' },
});
