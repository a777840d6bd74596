import { screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/** The labels of the controls that match a role query, in screen order. */
export function listLabels(role, queryOptions) {
  return screen
    .queryAllByRole(role, queryOptions)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function countProgressIndicators() {
  return (
    screen.UNSAFE_queryAllByType(ActivityIndicator).length +
    screen.queryAllByRole('progressbar').length
  );
}
