import { useEffect, useState } from 'react';
import type { Runtime } from '../core/createRuntime';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

/** Opens the runtime and closes it on unmount. A failure stays in `startup` during a retry. */
export function useStartup(openRuntime: () => Promise<Runtime>): {
  startup: Startup;
  isRetrying: boolean;
  retryStartup(): void;
} {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<{ attemptCount: number; startup: Startup }>({
    attemptCount: 0,
    startup: { status: 'loading' },
  });

  useEffect(() => {
    let isCurrent = true;
    const attempt = openRuntime().then(
      (runtime): Startup => ({ status: 'ready', runtime }),
      (error: unknown): Startup => ({ status: 'failed', error }),
    );
    void attempt.then((startup) => isCurrent && setResult({ attemptCount, startup }));
    return () => {
      isCurrent = false;
      void attempt.then((startup) => (startup.status === 'ready' ? startup.runtime.close() : null));
    };
  }, [openRuntime, attemptCount]);

  return {
    startup: result.startup,
    isRetrying: result.attemptCount < attemptCount,
    retryStartup: () => setAttemptCount(attemptCount + 1),
  };
}
