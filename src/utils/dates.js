/** The calendar date of `date` in the phone's time zone, as YYYY-MM-DD. */
export function getLocalIsoDate(date) {
  const utcMidnight = Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
  );
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

/** @returns {'today' | 'yesterday' | 'earlier'} */
export function getRelativeDay(date, now = new Date()) {
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (date.toDateString() === now.toDateString()) {
    return 'today';
  }
  return date.toDateString() === yesterday.toDateString()
    ? 'yesterday'
    : 'earlier';
}
