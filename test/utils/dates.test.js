import { getLocalIsoDate, getRelativeDay } from '../../src/utils/dates';

test.each(['2027-03-05T00:00', '2027-03-05T23:59'])(
  'local time %s is on 2027-03-05',
  localTime => {
    expect(getLocalIsoDate(new Date(localTime))).toBe('2027-03-05');
  },
);

test.each([
  ['2027-01-01T00:00', 'today'],
  ['2026-12-31T23:59', 'yesterday'],
  ['2026-12-31T00:00', 'yesterday'],
  ['2026-12-30T23:59', 'earlier'],
  ['2026-01-01T00:30', 'earlier'],
])('just after midnight on 1 January 2027, %s is %s', (localTime, expected) => {
  expect(
    getRelativeDay(new Date(localTime), new Date('2027-01-01T00:30')),
  ).toBe(expected);
});
