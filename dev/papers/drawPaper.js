import { wrapWords } from '../../test/fakes/wrapWords';

const PAPER_WIDTH = 780;
const DEFAULT_PAPER_HEIGHT = 1040;
const MARGIN = 60;
const TEXT_WIDTH = PAPER_WIDTH - 2 * MARGIN;
const LINE_SPACING = 1.45;
const HIGHLIGHT_PADDING = 16;

// The app's own font has a slashed zero, which Tesseract misreads.
const FONT_FAMILY = 'Arial, "Liberation Sans", "Noto Sans", sans-serif';
const COLORS = {
  paper: '#fbfaf5',
  ink: '#1c1f24',
  rule: '#d5d8dc',
  highlight: '#e6edf0',
};

const ROW_STYLES = {
  title: { fontSize: 56, isBold: true, hasAccent: true, spaceAfter: 0 },
  subtitle: { fontSize: 30, hasRule: true, spaceAfter: 56 },
  heading: { fontSize: 34, isBold: true, hasAccent: true, spaceAfter: 12 },
  body: { fontSize: 30, spaceAfter: 34 },
  item: { fontSize: 30, spaceAfter: 12 },
  highlight: {
    fontSize: 33,
    isBold: true,
    hasBackground: true,
    spaceBefore: 26,
    spaceAfter: 44,
  },
};

function wrapText(context, text) {
  return text
    .split('\n')
    .flatMap(paragraph =>
      wrapWords(
        paragraph,
        line => context.measureText(line).width <= TEXT_WIDTH,
      ),
    );
}

/** Draws `row` below `startY` and returns the y coordinate at which the next row starts. */
function drawRow(context, row, startY, accentColor) {
  const style = ROW_STYLES[row.style ?? 'body'];
  context.font = `${style.isBold ? 700 : 400} ${
    style.fontSize
  }px ${FONT_FAMILY}`;
  const lines = wrapText(context, row.text);
  const lineHeight = style.fontSize * LINE_SPACING;
  const top = startY + (style.spaceBefore ?? 0);
  const height = lines.length * lineHeight;

  if (style.hasBackground) {
    context.fillStyle = COLORS.highlight;
    context.fillRect(
      MARGIN - HIGHLIGHT_PADDING,
      top - HIGHLIGHT_PADDING,
      TEXT_WIDTH + 2 * HIGHLIGHT_PADDING,
      height + 2 * HIGHLIGHT_PADDING,
    );
  }
  if (style.hasRule) {
    context.fillStyle = COLORS.rule;
    context.fillRect(
      MARGIN,
      top + height + style.spaceAfter / 2,
      TEXT_WIDTH,
      3,
    );
  }

  context.fillStyle = style.hasAccent ? accentColor : COLORS.ink;
  context.textBaseline = 'middle';
  context.textAlign = 'left';
  lines.forEach((line, index) =>
    context.fillText(line, MARGIN, top + (index + 0.5) * lineHeight),
  );
  if (row.value) {
    context.textAlign = 'right';
    context.fillText(row.value, MARGIN + TEXT_WIDTH, top + lineHeight / 2);
  }
  return top + height + style.spaceAfter;
}

/** Draws one of `SAMPLE_PAPERS`, centred on the origin of `context`. */
export function drawPaper(
  context,
  { rows, accentColor, height = DEFAULT_PAPER_HEIGHT },
) {
  context.translate(-PAPER_WIDTH / 2, -height / 2);

  context.fillStyle = 'rgba(0, 0, 0, 0.2)';
  context.fillRect(5, 8, PAPER_WIDTH, height);
  context.fillStyle = COLORS.paper;
  context.fillRect(0, 0, PAPER_WIDTH, height);

  let y = MARGIN;
  for (const row of rows) {
    y = drawRow(context, row, y, accentColor);
  }
}
