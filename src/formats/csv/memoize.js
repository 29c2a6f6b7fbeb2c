/** Wraps a pure function of one string, so that it runs once for each value. */
export function memoize(calculate) {
  const results = new Map();
  return key => {
    if (!results.has(key)) {
      results.set(key, calculate(key));
    }
    return results.get(key);
  };
}
