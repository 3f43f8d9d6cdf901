import { darkColors, lightColors } from './colors';

const TONES = ['primary', 'success', 'error', 'warning'];
const TEXT_PAIRS = [
  ...['text', 'textSecondary'].flatMap((text) =>
    ['background', 'surface', 'divider', 'inset'].map((ground) => [text, ground]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, 'background'],
    [tone, 'surface'],
    [tone, `${tone}Tint`],
    ['onAccent', tone],
  ]),
  ['onHeader', 'header'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s scheme has a contrast of at least 4.5', (_scheme, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, ground]) => getContrastRatio(colors[text], colors[ground]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
