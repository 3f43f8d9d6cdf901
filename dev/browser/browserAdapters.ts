import { getDocumentAsync } from 'expo-document-picker';
import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { billing } from '../../mobile/src/adapters/billing';
import { databases } from '../../mobile/src/adapters/database/databases';
import { createCamera } from '../../mobile/src/adapters/images/camera';
import { imagePicker } from '../../mobile/src/adapters/images/imagePicker';
import { createSocketNotifier } from '../../mobile/src/adapters/notifier';
import type {
  Adapters,
  Camera,
  DocumentPicker,
  Network,
  PermissionStatus,
  Sharing,
  TokenStore,
} from '../../mobile/src/adapters/types';
import { getDevApiUrl } from '../apiUrl';
import { CanvasSignaturePad } from './CanvasSignaturePad';
import { getFileName, openIndexedDbFileStore } from './indexedDbFileStore';
import { STORAGE_KEYS } from './storageKeys';
import { TextScanner } from './TextScanner';

function getCameraPermission(): PermissionStatus {
  return (
    (localStorage.getItem(STORAGE_KEYS.cameraPermission) as PermissionStatus | null) ?? 'granted'
  );
}

/** In a browser, expo-image-picker opens a file chooser, so photos pass the real downscaling. */
const fileChooserCamera: Camera = {
  ...createCamera((uri) => ({
    bytes: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    delete: () => URL.revokeObjectURL(uri),
  })),
  requestPermission: async () => getCameraPermission(),
  hasPermission: async () => getCameraPermission() === 'granted',
  openSettings: async () => localStorage.removeItem(STORAGE_KEYS.cameraPermission),
};

const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, readBytes };
  },
};

const network: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notify = () => listener(navigator.onLine);
    window.addEventListener('online', notify, { signal: subscription.signal });
    window.addEventListener('offline', notify, { signal: subscription.signal });
    notify();
    return () => subscription.abort();
  },
};

async function saveFile(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: getFileName(uri) }).click();
}

const sharing: Sharing = {
  shareText: async (message) => void window.prompt('Share sheet', message),
  shareFile: saveFile,
  openFile: saveFile,
};

const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(STORAGE_KEYS.token),
  setToken: async (token) => localStorage.setItem(STORAGE_KEYS.token, token),
  deleteToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
};

export function createBrowserAdapters(): Adapters {
  // BottomSheetTextInput calls this on blur, and react-native-web has only the older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  return {
    apiUrl: localStorage.getItem(STORAGE_KEYS.apiUrl) ?? getDevApiUrl(location.hostname),
    billing,
    camera: fileChooserCamera,
    clock: { now: () => Date.now() },
    databases,
    documentPicker,
    generateId: randomUUID,
    haptics: { play: () => {} },
    imagePicker,
    network,
    notifier: createSocketNotifier(),
    openFileStore: openIndexedDbFileStore,
    Scanner: TextScanner,
    sharing,
    SignaturePad: CanvasSignaturePad,
    tokenStore,
  };
}
