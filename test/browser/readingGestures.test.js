import { STATES } from './states';
import { dragFinger, getCenter, pinchElement } from './support/gestures';
import { setUpHostPage } from './support/setUpHostPage';

const SENTENCE = 'Please bring your glasses and a list of your medicines.';
const BASE_FONT_SIZE = 24;

const reachState = setUpHostPage();
let app;
let list;
let sentence;

function getFontSize() {
  return list
    .getByText('22 Station Road')
    .evaluate(element => parseFloat(getComputedStyle(element).fontSize));
}

async function dragSliderToMaximum() {
  const slider = app.getControl('settings.textSize', 'slider');
  const { x, y, width, height } = await slider.boundingBox();
  await dragFinger(app, { x: x + 10, y: y + height - 10 }, { x: width });
}

beforeEach(async () => {
  app = await reachState(STATES['reading-letter-100-paused']);
  list = app.page.getByTestId('reading-list');
  sentence = list.getByText(SENTENCE, { exact: true });
});

describe('dragging the slider to its maximum', () => {
  beforeEach(dragSliderToMaximum);

  test('renders the text at 400%', async () => {
    expect(await getFontSize()).toBe(4 * BASE_FONT_SIZE);
  });

  test('wraps the text without clipping', async () => {
    expect(await app.findLayoutFaults()).toEqual([]);
  });
});

describe('pinching outwards', () => {
  beforeEach(() => pinchElement(app, list, { startSpan: 80, endSpan: 280 }));

  test('enlarges the text', async () => {
    expect(await getFontSize()).toBeGreaterThanOrEqual(2 * BASE_FONT_SIZE);
  });

  test('is undone by pinching inwards', async () => {
    await pinchElement(app, list, { startSpan: 340, endSpan: 40 });

    expect(await getFontSize()).toBe(BASE_FONT_SIZE);
  });

  test('does not start speech', async () => {
    expect(await app.getSpokenTexts()).toEqual(['Lakeside Eye Clinic']);
  });
});

describe('dragging a sentence upwards', () => {
  beforeEach(async () =>
    dragFinger(app, await getCenter(sentence), { y: -150 }),
  );

  test('scrolls the text', async () => {
    expect(await list.evaluate(element => element.scrollTop)).toBeGreaterThan(
      100,
    );
  });

  test('does not start speech', async () => {
    expect(await app.getSpokenTexts()).toEqual(['Lakeside Eye Clinic']);
  });
});

test('pressing a sentence speaks from that sentence', async () => {
  await sentence.tap();
  await app.waitUntilIdle();

  expect(await app.getSpokenTexts()).toEqual(['Lakeside Eye Clinic', SENTENCE]);
});
