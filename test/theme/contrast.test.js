import { getButtonColors } from '../../src/theme/buttonColors';
import { THEMES } from '../../src/theme/palettes';

const SURFACES = ['screenBackground', 'cardBackground'];

/** Each text colour, with the backgrounds on which it appears. */
const TEXT_BACKGROUNDS = {
  foreground: [...SURFACES, 'accentTint', 'sentenceTint'],
  foregroundMuted: [...SURFACES, 'accentTint'],
  accent: [...SURFACES, 'accentTint'],
  onAccent: ['accent'],
  onHighlight: ['highlight'],
  warningForeground: ['warningTint'],
  errorForeground: [...SURFACES, 'errorTint'],
  successForeground: [...SURFACES, 'successTint'],
};
const CONTROL_BACKGROUNDS = {
  outline: [...SURFACES, 'accentTint'],
  accent: ['progressTrack'],
};

function listPairs(backgroundsByColor) {
  return Object.entries(backgroundsByColor).flatMap(([name, backgrounds]) =>
    backgrounds.map(background => [name, background]),
  );
}

/** WCAG 2's relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('the contrast of %s on white is %d', (color, expected) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expected);
});

describe.each(Object.entries(THEMES))('the %s theme', (_, theme) => {
  const { colors } = theme;

  test.each(listPairs(TEXT_BACKGROUNDS))(
    'has %s text on %s at 7:1',
    (name, background) => {
      expect(
        getContrastRatio(colors[name], colors[background]),
      ).toBeGreaterThanOrEqual(7);
    },
  );

  test.each(listPairs(CONTROL_BACKGROUNDS))(
    'has %s controls on %s at 3:1',
    (name, background) => {
      expect(
        getContrastRatio(colors[name], colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  test.each(['primary', 'secondary', 'tinted', 'danger', 'highlight'])(
    'has the title of a %s button at 7:1',
    variant => {
      const { foreground, surfaceStyle } = getButtonColors(theme, variant);

      expect(
        getContrastRatio(foreground, surfaceStyle.backgroundColor),
      ).toBeGreaterThanOrEqual(7);
    },
  );
});
