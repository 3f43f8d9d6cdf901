import { randomUUID } from 'node:crypto';
import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { createFakeNotifier } from '../../dev/fakeNotifier';
import type {
  Adapters,
  CapturedImage,
  ScannerProps,
  SignaturePadProps,
} from '../../mobile/src/adapters/types';
import { createFakeBilling } from './fakeBilling';
import { createFakeNetwork } from './fakeNetwork';
import { createMemoryFileStores } from './memoryFileStore';
import { createMemoryTokenStore } from './memoryTokenStore';
import { createSqlJsDatabases } from './sqlJsDatabases';

function createDataUri(mimeType: string, content: string): string {
  return `data:${mimeType};base64,${Buffer.from(content).toString('base64')}`;
}

export const FAKE_SIGNATURE_URI = createDataUri('image/png', 'signature');

export const FAKE_PHOTO: CapturedImage = {
  uri: createDataUri('image/jpeg', 'photo'),
  mimeType: 'image/jpeg',
  width: 1600,
  height: 1200,
};

/** Pressing the pad signs it. */
function FakeSignaturePad({ ref, accessibilityLabel, onChange }: SignaturePadProps) {
  useImperativeHandle(ref, () => ({ clear: () => onChange(null) }));
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onChange(FAKE_SIGNATURE_URI)}
    />
  );
}

/** Scan with `fireEvent(screen.getByTestId('scanner'), 'scan', text)`. */
function FakeScanner(_props: ScannerProps) {
  return <View testID="scanner" />;
}

/** In-memory adapters. Camera, pickers, sharing and haptics are Jest mock functions. */
export function createFakeAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    apiUrl: 'https://api.reinblick.test',
    billing: createFakeBilling('unavailable'),
    camera: {
      requestPermission: jest.fn(async () => 'granted' as const),
      hasPermission: jest.fn(async () => false),
      takePhoto: jest.fn(async () => FAKE_PHOTO),
      getPendingPhoto: jest.fn(async () => null),
      openSettings: jest.fn(async () => {}),
    },
    clock: { now: () => Date.now() },
    databases: createSqlJsDatabases(),
    documentPicker: { pickDocument: jest.fn(async () => null) },
    generateId: randomUUID,
    haptics: { play: jest.fn() },
    imagePicker: { pickImage: jest.fn(async () => FAKE_PHOTO) },
    network: createFakeNetwork(),
    notifier: createFakeNotifier(),
    openFileStore: createMemoryFileStores(),
    Scanner: FakeScanner,
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      openFile: jest.fn(async () => {}),
    },
    SignaturePad: FakeSignaturePad,
    tokenStore: createMemoryTokenStore(),
    ...overrides,
  };
}
