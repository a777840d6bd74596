import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { addPage } from '../../support/cameraActions';
import { fireGesture } from '../../support/fireGesture';
import { LETTER } from '../../support/paperTexts';
import { openPaper } from '../../support/readingActions';
import {
  advanceTime,
  listStoredReads,
  pressControl,
} from '../../support/renderApp';

const FRAME = { width: 400, height: 600 };
const ANIMATION_DURATION_MS = 500;

const getFrame = () => screen.getByRole('img', { name: 'Photo of the paper' });
const getImage = () => within(getFrame()).UNSAFE_getByType(Image);

async function openMagnifier() {
  await openPaper(LETTER);
  await pressControl(/^See the photo/);
  fireEvent(getFrame(), 'layout', { nativeEvent: { layout: FRAME } });
  await advanceTime(ANIMATION_DURATION_MS);
}

/** Waits for the animation to end, and returns `{scale, translateX, translateY}`. */
async function getSettledTransform() {
  await advanceTime(ANIMATION_DURATION_MS);
  const { transform } = getAnimatedStyle(screen.getByTestId('magnified-photo'));
  return Object.assign({}, ...transform);
}

test('the buttons zoom in and out by one step a press', async () => {
  await openMagnifier();

  await pressControl('Zoom in');
  await pressControl('Zoom in');
  await pressControl('Zoom out');

  expect(await getSettledTransform()).toMatchObject({ scale: 2 });
});

test('a pinch zooms the photo and updates the zoom value', async () => {
  await openMagnifier();

  await fireGesture('photo-pinch', { scale: 3 });

  expect(await getSettledTransform()).toMatchObject({ scale: 3 });
  expect(screen.getByText('300%')).toBeOnTheScreen();
});

describe('at 200%', () => {
  beforeEach(async () => {
    await openMagnifier();
    await pressControl('Zoom in');
    await advanceTime(ANIMATION_DURATION_MS);
  });

  test('a drag moves the photo with the finger, as far as its edge', async () => {
    await fireGesture('photo-drag', {
      translationX: 80,
      translationY: -5000,
    });

    expect(await getSettledTransform()).toEqual({
      scale: 2,
      translateX: 40,
      translateY: -150,
    });
  });

  test('a press centres the pressed point', async () => {
    await fireGesture('photo-press', { x: 300, y: 100 });

    expect(await getSettledTransform()).toEqual({
      scale: 2,
      translateX: -50,
      translateY: 100,
    });
  });
});

test('Next page shows the stored photo of the second page', async () => {
  const phone = await openPaper(LETTER);
  await addPage(phone, ['This is the second page.']);
  await pressControl(/^See the photos/);

  await pressControl('Next page');

  const [{ extraImagePaths }] = listStoredReads(phone);
  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  expect(getImage().props.source.uri).toBe(
    `file:///documents/${extraImagePaths[0]}`,
  );
});

test('a photo that cannot be loaded is replaced by a message', async () => {
  await openMagnifier();

  fireEvent(getImage(), 'error');

  expect(
    screen.getByText('This photo is no longer on the phone'),
  ).toBeOnTheScreen();
});
