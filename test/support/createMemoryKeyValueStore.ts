/** An in-memory KeyValueStore that exposes its `entries`. */
export const createMemoryKeyValueStore = (initialEntries = {}) => {
  const entries = new Map<string, string>(Object.entries(initialEntries));
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
    setMany: async (values: Record<string, string>) =>
      Object.keys(values).forEach((key) => entries.set(key, values[key])),
    removeMany: async (keys: string[]) =>
      keys.forEach((key) => entries.delete(key)),
  };
};
