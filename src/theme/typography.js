import { getTextDirection, usesLatinScript } from '../constants/languages';

const FONT_FAMILY = 'Atkinson Hyperlegible Next';

const DEFAULT_MAX_FONT_SIZE = 48;

const TEXT_VARIANTS = {
  display: { fontSize: 40, fontWeight: '800' },
  headline: { fontSize: 32, fontWeight: '800' },
  title: { fontSize: 26, fontWeight: '800' },
  reading: { fontSize: 24, fontWeight: '400' },
  button: { fontSize: 22, fontWeight: '700', maxFontSize: 36 },
  body: { fontSize: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 20, fontWeight: '700' },
  secondary: { fontSize: 18, fontWeight: '400' },
  secondaryStrong: { fontSize: 18, fontWeight: '700' },
  caption: { fontSize: 16, fontWeight: '400', maxFontSize: 24 },
  captionStrong: { fontSize: 16, fontWeight: '700', maxFontSize: 24 },
};

/** Above this text scale, lines tighten and cards lose their side padding. */
export const LARGE_TEXT_SCALE = 2.5;

// Indic vowel signs, and Urdu's Nastaliq more so, reach above and below the Latin line.
function getMinLineHeight(lang) {
  if (usesLatinScript(lang)) {
    return 1.25;
  }
  return lang === 'ur' ? 1.8 : 1.5;
}

export function getFontSize(variant) {
  return TEXT_VARIANTS[variant].fontSize;
}

/** The font, size, line height and direction of a text variant in the script of `lang`. */
export function getTextStyle(variant, lang, scale = 1) {
  const { fontSize, fontWeight } = TEXT_VARIANTS[variant];
  const readingLineHeight = scale > LARGE_TEXT_SCALE ? 1.3 : 1.5;
  const lineHeight = Math.max(
    getMinLineHeight(lang),
    variant === 'reading' ? readingLineHeight : 0,
  );
  return {
    fontFamily: usesLatinScript(lang) ? FONT_FAMILY : undefined,
    fontSize: fontSize * scale,
    fontWeight,
    lineHeight: Math.round(fontSize * scale * lineHeight),
    // Android aligns text by `direction`, and iOS by `writingDirection`.
    direction: getTextDirection(lang),
    writingDirection: getTextDirection(lang),
  };
}

/**
 * The largest system font scale that a variant follows. Titles and the captions in toolbars grow
 * less than body text, as the phone's own do, so that their words still fit.
 */
export function getMaxFontScale(variant) {
  const { fontSize, maxFontSize = DEFAULT_MAX_FONT_SIZE } =
    TEXT_VARIANTS[variant];
  return maxFontSize / fontSize;
}
