import { STATES } from './states';
import { setUpHostPage } from './support/setUpHostPage';

const reachState = setUpHostPage();

test.each(['small', 'phone'])(
  'the total stays on one line at 400%% in the %s viewport',
  async viewportName => {
    const app = await reachState(STATES['reading-bill-400'], { viewportName });

    const lineCount = await app.page
      .getByTestId('reading-list')
      .getByText('₹1,240.50', { exact: true })
      .evaluate(element => element.getClientRects().length);

    expect(lineCount).toBe(1);
  },
);
