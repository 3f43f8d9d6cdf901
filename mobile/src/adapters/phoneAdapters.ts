import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import { billing } from './billing';
import { databases } from './database/databases';
import { documentPicker } from './files/documentPicker';
import { openFileStore } from './files/fileStore';
import { haptics } from './haptics';
import { createCamera } from './images/camera';
import { imagePicker } from './images/imagePicker';
import { createNetwork } from './network';
import { createSocketNotifier } from './notifier';
import { Scanner } from './Scanner';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { tokenStore } from './tokenStore';
import type { Adapters } from './types';

export function createPhoneAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    billing,
    camera: createCamera((uri) => new File(uri)),
    clock: { now: () => Date.now() },
    databases,
    documentPicker,
    generateId: randomUUID,
    haptics,
    imagePicker,
    network: createNetwork(),
    notifier: createSocketNotifier(),
    openFileStore,
    Scanner,
    sharing,
    SignaturePad,
    tokenStore,
  };
}
