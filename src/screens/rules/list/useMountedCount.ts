import { useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

/** Taller than the largest tablet, so that the first batch can always be scrolled. */
const BATCH_SIZE = 32;

/**
 * Returns how many of `totalCount` items to mount. The count grows by one batch whenever less than
 * one viewport remains below: a sortable list cannot be virtualized, and each row costs a gesture
 * handler and several animated styles.
 */
export function useMountedCount(totalCount: number): {
  mountedCount: number;
  recordScroll(event: NativeScrollEvent): void;
} {
  const [mounted, setMounted] = useState({ count: BATCH_SIZE, grownAtHeight: 0 });

  function recordScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height;
    // An unchanged height means that the previous batch has not been laid out yet.
    if (isNearEnd && mounted.count < totalCount && contentSize.height !== mounted.grownAtHeight) {
      setMounted({ count: mounted.count + BATCH_SIZE, grownAtHeight: contentSize.height });
    }
  }

  return { mountedCount: mounted.count, recordScroll };
}
