import { parseDoorLabel } from './doorLabel';

const AREA_ID = '0b1f6c1e-52a7-4c58-9d1e-3f2a8b7c6d5e';

it.each([`reinblick://area/${AREA_ID}`, ` REINBLICK://AREA/${AREA_ID.toUpperCase()}/\n`])(
  'reads the area id from %j',
  (text) => {
    expect(parseDoorLabel(text)).toBe(AREA_ID);
  },
);

it.each([
  '',
  AREA_ID,
  `https://example.com/?next=reinblick://area/${AREA_ID}`,
  `reinblick://f/${AREA_ID}`,
  `reinblick://area/${AREA_ID}/extra`,
  'reinblick://area/42',
])('returns null for %j', (text) => {
  expect(parseDoorLabel(text)).toBeNull();
});
