import { useEffect, useState } from 'react';

/**
 * Returns the latest result of `readValue`, which may be asynchronous and must
 * keep its identity between renders. Returns null before the first result.
 */
export function usePolledValue(readValue, intervalMs) {
  const [value, setValue] = useState(null);
  useEffect(() => {
    const updateValue = async () => setValue(await readValue());
    const interval = setInterval(updateValue, intervalMs);
    updateValue();
    return () => clearInterval(interval);
  }, [readValue, intervalMs]);
  return value;
}
