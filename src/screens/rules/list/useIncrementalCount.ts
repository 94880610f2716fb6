import { useEffect, useState } from 'react';

const BATCH_SIZE = 24;

/**
 * Returns how many of `totalCount` items to mount, growing by one batch a frame. A sortable list
 * cannot be virtualized, and mounting hundreds of rows in one render would block the screen.
 */
export function useIncrementalCount(totalCount: number): number {
  const [count, setCount] = useState(BATCH_SIZE);
  useEffect(() => {
    if (count >= totalCount) return;
    const frameId = requestAnimationFrame(() => setCount(count + BATCH_SIZE));
    return () => cancelAnimationFrame(frameId);
  }, [count, totalCount]);
  return count;
}
