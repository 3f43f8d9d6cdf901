import type { Phone } from './phone';

/** An 8 by 8 pixel JPEG, which keeps the server's image processing cheap. */
const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQH/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export const TRUNCATED_JPEG = Buffer.from(JPEG_BASE64, 'base64').subarray(0, 100);

export function importImage(phone: Phone, kind: 'photo' | 'signature'): Promise<string> {
  return phone.commands.importMedia(`data:image/jpeg;base64,${JPEG_BASE64}`, kind);
}
