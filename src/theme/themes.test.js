import { THEMES } from './themes';

const WCAG_AA_RATIO = 4.5;
const MIN_CHANNEL_DIFFERENCE = 10;

function parseChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

function getLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(foregrounds, backgrounds) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((colorPair) => getContrastRatio(colorPair) < WCAG_AA_RATIO);
}

describe.each(Object.values(THEMES))('the $name theme', ({ colors, quadrants }) => {
  test.each(Object.entries(quadrants))(
    'separates quadrant %s from the background',
    (_, { tint }) => {
      const backgroundChannels = parseChannels(colors.background);
      const differences = parseChannels(tint).map((value, index) =>
        Math.abs(value - backgroundChannels[index])
      );
      expect(Math.max(...differences)).toBeGreaterThanOrEqual(MIN_CHANNEL_DIFFERENCE);
    }
  );
});

describe.each(Object.values(THEMES))(
  'the $name theme meets WCAG AA',
  ({ colors, quadrants, tones }) => {
    const inks = Object.values(tones).map((tone) => tone.ink);
    const tints = Object.values({ ...tones, ...quadrants }).map((tone) => tone.tint);
    const textColors = [colors.text, colors.muted, colors.link];

    test('for all text on the background and on cards', () => {
      const surfaces = [colors.background, colors.card];
      expect(findLowContrastPairs([...textColors, ...inks], surfaces)).toEqual([]);
    });

    test('for plain, muted and link text on each tint', () => {
      expect(findLowContrastPairs(textColors, tints)).toEqual([]);
    });

    test('for each ink on its tint', () => {
      const failures = Object.values(tones).flatMap(({ ink, tint }) =>
        findLowContrastPairs([ink], [tint])
      );
      expect(failures).toEqual([]);
    });

    test('for text on the primary fill and the gradient', () => {
      const fills = [colors.primary, ...colors.gradient];
      expect(findLowContrastPairs([colors.onPrimary], fills)).toEqual([]);
    });
  }
);
