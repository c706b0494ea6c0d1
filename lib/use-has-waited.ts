import { useEffect, useState } from 'react';

/** False until the component has been mounted for this long. */
export function useHasWaited(delayMs: number): boolean {
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasWaited;
}
