import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

const NO_MOVEMENT = { scale: 1, translationX: 0, translationY: 0 };

/** Performs a whole press, drag or pinch that ends at `payload`, such as `{scale: 2}`. */
export async function fireGesture(testId, payload) {
  const events = [
    { ...payload, ...NO_MOVEMENT, state: State.BEGAN },
    { ...payload, ...NO_MOVEMENT, state: State.ACTIVE },
    { ...payload, state: State.ACTIVE },
    { ...payload, state: State.END },
  ];
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}
