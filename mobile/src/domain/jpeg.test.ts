import { readFileSync } from 'node:fs';

import { isTruncatedJpeg } from './jpeg';

const PHOTO = readFileSync(`${__dirname}/../../../test/e2e/support/photos/portrait.jpg`);
const SEGMENT_WITH_THUMBNAIL = Buffer.from('ffe10006ffd8ffd9', 'hex');

it('accepts a whole photo', () => {
  expect(isTruncatedJpeg(PHOTO)).toBe(false);
});

it('accepts data after the end marker', () => {
  expect(isTruncatedJpeg(Buffer.concat([PHOTO, Buffer.from('vendor trailer')]))).toBe(false);
});

it('leaves other formats to the decoder', () => {
  expect(isTruncatedJpeg(Buffer.from('89504e47', 'hex'))).toBe(false);
});

it.each([2, 30, 2000, -1])('detects a photo that ends at offset %i', (endOffset) => {
  expect(isTruncatedJpeg(PHOTO.subarray(0, endOffset))).toBe(true);
});

it("does not take a thumbnail's end marker for the photo's", () => {
  const bytes = Buffer.concat([
    PHOTO.subarray(0, 2),
    SEGMENT_WITH_THUMBNAIL,
    PHOTO.subarray(2, 2000),
  ]);

  expect(isTruncatedJpeg(bytes)).toBe(true);
});
