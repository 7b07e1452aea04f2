import memoizeOne from 'memoize-one';

/**
 * Remembers the latest result for each first argument, for as long as that object lives. The other arguments are
 * compared by identity. Work on one workout therefore never evicts the results of another.
 */
export function memoizePerObject<Key extends object, Rest extends unknown[], Value>(
  compute: (key: Key, ...rest: Rest) => Value,
): (key: Key, ...rest: Rest) => Value {
  const memoizedByKey = new WeakMap<Key, (...rest: Rest) => Value>();
  return (key, ...rest) => {
    const memoized = memoizedByKey.get(key) ?? memoizeOne((...latest: Rest) => compute(key, ...latest));
    memoizedByKey.set(key, memoized);
    return memoized(...rest);
  };
}
