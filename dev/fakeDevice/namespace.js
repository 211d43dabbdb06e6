/** The subset of the Web Storage interface that the fake device uses, held in memory. */
export function createMemoryStore() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
}

/** A dictionary persisted in `store` as one JSON object. */
export function createNamespace(store, name) {
  const storeKey = `fovea.${name}`;
  const getAll = () => JSON.parse(store.getItem(storeKey) ?? '{}');
  const setAll = (values) => store.setItem(storeKey, JSON.stringify(values));

  return {
    getAll,
    get: (key) => getAll()[key] ?? null,
    set(key, value) {
      setAll({...getAll(), [key]: value});
    },
    remove(key) {
      const values = getAll();
      delete values[key];
      setAll(values);
    },
    clear() {
      setAll({});
    },
  };
}
