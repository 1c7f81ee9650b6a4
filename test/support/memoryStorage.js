/** The part of AsyncStorage that the app uses. `items` is the backing Map. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => items.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
