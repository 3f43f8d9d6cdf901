import type { ComponentType, Ref } from 'react';

import type { DatabaseOpener } from './database/types';
import type { FileStore } from './files/types';
import type { Notifier } from './notifier';

export type * from './database/types';
export type * from './files/types';

/** `denied` may be requested again; `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

/** An upright image in temporary storage. Pass `uri` to `FileStore.importFile` to keep it. */
export interface CapturedImage {
  uri: string;
  mimeType: 'image/jpeg' | 'image/png';
  width: number;
  height: number;
}

export interface Camera {
  /** Shows the system prompt unless the user has already decided. Also covers the scanner. */
  requestPermission(): Promise<PermissionStatus>;
  /** Never prompts. On Android, `requestPermission` changes the app state even without a prompt. */
  hasPermission(): Promise<boolean>;
  /**
   * Returns a JPEG of at most 1600 px on its long edge, or null when the user cancels.
   * Rejects when the camera's file is empty or truncated.
   */
  takePhoto(): Promise<CapturedImage | null>;
  /** Returns, once, the photo that was taken while Android had ended the app. */
  getPendingPhoto(): Promise<CapturedImage | null>;
  openSettings(): Promise<void>;
}

export interface ImagePicker {
  /** Returns a PNG from the photo library, of at most 800 px, or null when the user cancels. */
  pickImage(): Promise<CapturedImage | null>;
}

export interface PickedDocument {
  name: string;
  /** In bytes. Check it before `readBytes`, which loads the whole file into memory. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}

export interface SignaturePadHandle {
  clear(): void;
}

/** The pad fills its parent and has a transparent background. */
export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  /** Printed on white paper later, so it is dark in both colour schemes. */
  penColor: string;
  /** Receives a PNG data URI after each stroke, and null after `clear`. */
  onChange(dataUri: string | null): void;
  /** True while a finger is down. An enclosing ScrollView disables scrolling meanwhile. */
  onDrawingChange(isDrawing: boolean): void;
}

/** The camera preview fills its parent. Render it only with camera permission. */
export interface ScannerProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code, so the same text arrives repeatedly. */
  onScan(text: string): void;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Network {
  /**
   * Reports the device's connectivity once and after each change; returns the unsubscribe function.
   * A connected device may still be unable to reach the API.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  /** Shares the file at `uri` (from `FileStore.getUri`) under its own file name. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Opens Android's viewer for the file, or else the share sheet, which on iOS has a preview. */
  openFile(uri: string, mimeType: string): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(feedback: HapticFeedback): void;
}

export interface Clock {
  /** The device's time, in milliseconds since the Unix epoch. */
  now(): number;
}

/** `unavailable` means that this build cannot sell a subscription through an app store. */
export type BillingStatus = 'unavailable' | 'notSubscribed' | 'subscribed';
export type PurchaseResult = 'unavailable' | 'cancelled' | 'purchased';

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<PurchaseResult>;
}

/** Everything that the app needs from the device. Only an entry point chooses implementations. */
export interface Adapters {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  databases: DatabaseOpener;
  documentPicker: DocumentPicker;
  /** Returns a random UUID. */
  generateId(): string;
  haptics: Haptics;
  imagePicker: ImagePicker;
  network: Network;
  notifier: Notifier;
  /** Opens the files of one member; `directoryName` is the member's id. */
  openFileStore(directoryName: string): Promise<FileStore>;
  Scanner: ComponentType<ScannerProps>;
  sharing: Sharing;
  SignaturePad: ComponentType<SignaturePadProps>;
  tokenStore: TokenStore;
}
