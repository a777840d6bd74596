/** `entries` maps each key to its string value. */
export function createFakeKeyValueStore({ entries = new Map() } = {}) {
  const adapter = {
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async multiSet(newEntries) {
      for (const [key, value] of newEntries) {
        if (typeof value !== 'string') {
          throw new TypeError(`The value for key ${key} must be a string`);
        }
        entries.set(key, value);
      }
    },
    async multiRemove(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };

  return {
    adapter,
    entries,
    getJson: key => JSON.parse(entries.get(key) ?? 'null'),
    setJson(key, value) {
      entries.set(key, JSON.stringify(value));
    },
  };
}
