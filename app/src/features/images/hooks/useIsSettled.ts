import { useEffect, useState } from "react";

const SETTLE_MS = 350;

/** Returns whether `value` has stopped changing, so that a slow query does not delay a fast one. */
export function useIsSettled(value: number | string): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledValue(value), SETTLE_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return value === settledValue;
}
