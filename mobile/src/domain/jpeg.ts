const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

/** Skips the header segments, whose EXIF thumbnail has an end marker of its own. */
function findScanOffset(bytes: Uint8Array): number {
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX && bytes[offset + 1] !== START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + (bytes[offset + 2] ?? 0) * 256 + (bytes[offset + 3] ?? 0);
  }
  return offset;
}

/**
 * Whether `bytes` is a JPEG that ends before its image data does. Decoders accept such a file and
 * fill the missing part with grey or black. Data after the end marker, which cameras append, is valid.
 */
export function isTruncatedJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) return false;
  const scanOffset = findScanOffset(bytes);
  for (let offset = bytes.length - 2; offset >= scanOffset; offset -= 1) {
    if (bytes[offset] === MARKER_PREFIX && bytes[offset + 1] === END_OF_IMAGE) return false;
  }
  return true;
}
