const DOOR_LABEL_PATTERN = /^reinblick:\/\/area\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?$/;

/** Returns the area id in the text of a door label's QR code, or null for any other text. */
export function parseDoorLabel(text: string): string | null {
  return DOOR_LABEL_PATTERN.exec(text.trim().toLowerCase())?.[1] ?? null;
}
