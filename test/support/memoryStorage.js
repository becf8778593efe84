export function createMemoryKeyValueStore(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemoryTokenStore(credentials) {
  let storedValue = credentials ? JSON.stringify(credentials) : null;
  return {
    read: async () => storedValue,
    write: async (value) => {
      storedValue = value;
    },
    clear: async () => {
      storedValue = null;
    },
  };
}
