const MAX_ENTRY_COUNT = 5000;

/** Returns a function that calls `compute` once for each `key`. A full cache is emptied. */
export function createCache<Value>(): (key: string, compute: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, compute) => {
    let value = values.get(key);
    if (value === undefined) {
      if (values.size >= MAX_ENTRY_COUNT) values.clear();
      value = compute();
      values.set(key, value);
    }
    return value;
  };
}
