type Factories<Values> = {[Key in keyof Values]: () => Values[Key]};

/**
 * Returns an object that calls each property's factory once, when the property is first read.
 * Passing the object to a worklet reads every property, on the calling thread.
 */
export function createLazyRecord<Values>(factories: Factories<Values>): Values {
  const record = {};
  for (const [key, createValue] of Object.entries<() => unknown>(factories)) {
    let value: unknown;
    Object.defineProperty(record, key, {enumerable: true, get: () => (value ??= createValue())});
  }
  return record as Values;
}
