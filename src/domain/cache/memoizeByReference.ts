import memoize from 'lodash/memoize';

/** Caches a result for as long as its immutable argument is alive. */
export function memoizeByReference<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const getResult = memoize(computeResult);
  getResult.cache = new WeakMap();
  return getResult;
}
