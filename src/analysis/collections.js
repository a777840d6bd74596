export const getLast = items => items[items.length - 1];

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns a sorted copy, in ascending order of `getKey`. */
export function sortBy(items, getKey) {
  return items.slice().sort((first, second) => getKey(first) - getKey(second));
}

/** The fraction of `items` that satisfy `predicate`; 0 for an empty array. */
export function getShare(items, predicate) {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Returns the items that satisfy `predicate`, then the others. */
export function partitionBy(items, predicate) {
  const matches = [];
  const others = [];
  items.forEach(item => (predicate(item) ? matches : others).push(item));
  return [matches, others];
}

/** Returns one array for each key, in order of first occurrence. */
export function groupBy(items, getKey) {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  });
  return Array.from(groups.values());
}

/** Splits `items` into consecutive runs; `continuesRun(run, item)` decides each boundary. */
export function groupRuns(items, continuesRun) {
  const runs = [];
  items.forEach(item => {
    if (runs.length > 0 && continuesRun(getLast(runs), item)) {
      getLast(runs).push(item);
    } else {
      runs.push([item]);
    }
  });
  return runs;
}
