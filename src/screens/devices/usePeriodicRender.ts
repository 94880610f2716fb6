import { useEffect, useState } from 'react';
import { useServices } from '../common/AppContext';

/** Renders the caller again every `intervalMs`, or never if it is null. */
export function usePeriodicRender(intervalMs: number | null): void {
  const { clock } = useServices();
  const [renderCount, setRenderCount] = useState(0);
  useEffect(() => {
    if (intervalMs === null) return;
    return clock.startTimer(intervalMs, () => setRenderCount(renderCount + 1));
  }, [clock, intervalMs, renderCount]);
}
