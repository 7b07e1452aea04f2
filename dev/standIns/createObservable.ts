/** A value that the panel shows and the tests set. */
export interface Observable<Value> {
  readonly get: () => Value;
  readonly set: (value: Value) => void;
  /** Returns the function that unsubscribes. */
  readonly subscribe: (listener: (value: Value) => void) => () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A JSON value that belongs to the phone, so it survives a reload. It needs a browser. */
export function createStoredObservable<Value>(key: string, defaultValue: Value): Observable<Value> {
  const storedJson = localStorage.getItem(key);
  const observable = createObservable(storedJson === null ? defaultValue : (JSON.parse(storedJson) as Value));
  observable.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
  return observable;
}
