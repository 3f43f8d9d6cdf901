/** The localStorage keys that the browser stand-ins read. End-to-end tests set them. */
export const STORAGE_KEYS = {
  apiUrl: 'preview.apiUrl',
  cameraPermission: 'preview.cameraPermission',
  token: 'preview.token',
} as const;
