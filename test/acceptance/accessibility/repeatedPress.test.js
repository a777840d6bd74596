import { fireEvent, screen, within } from '@testing-library/react-native';
import { LETTER } from '../../support/paperTexts';
import { openPaper } from '../../support/readingActions';
import { advanceTime, listStoredReads } from '../../support/renderApp';

const POINT = { pageX: 270, pageY: 525 };

async function pressAtPoint(element, point) {
  fireEvent.press(element, { nativeEvent: point });
  await advanceTime();
}

describe('a press on the confirmation that Delete has just opened', () => {
  test.each([
    ['at the same point after 250 ms keeps the read', POINT, 250, 1],
    ['at the same point after 500 ms deletes it', POINT, 500, 0],
    ['elsewhere after 250 ms deletes it', { pageX: 270, pageY: 400 }, 250, 0],
  ])('%s', async (_, secondPoint, delayMs, expectedReadCount) => {
    const phone = await openPaper(LETTER);
    await pressAtPoint(screen.getByRole('button', { name: 'Delete' }), POINT);
    await advanceTime(delayMs);

    const dialog = within(screen.getByLabelText('Delete this read?'));
    await pressAtPoint(
      dialog.getByRole('button', { name: 'Delete' }),
      secondPoint,
    );

    expect(listStoredReads(phone)).toHaveLength(expectedReadCount);
  });
});

test('a stepper counts two presses at the same point', async () => {
  await openPaper(LETTER);

  await pressAtPoint(screen.getByRole('button', { name: 'Faster' }), POINT);
  await pressAtPoint(screen.getByRole('button', { name: 'Faster' }), POINT);

  expect(screen.getByText('1.1×')).toBeOnTheScreen();
});
