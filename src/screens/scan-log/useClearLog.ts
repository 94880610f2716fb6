import type { ConfirmationOptions } from '../../core/common/systemServices';
import { useRuntime, useServices } from '../common/AppContext';
import { useRunAction } from '../common/useRunAction';

type Question = Pick<ConfirmationOptions, 'title' | 'message' | 'cancelLabel'>;

/** Returns a function that clears the scan log if the user confirms `question`. */
export function useClearLog(): (question: Question) => Promise<void> {
  const { scanLog } = useRuntime();
  const { dialogs } = useServices();
  const runAction = useRunAction();
  return async (question) => {
    const isConfirmed = await dialogs.askConfirmation({
      ...question,
      confirmLabel: 'Clear log',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(() => scanLog.clear(), {
      title: 'Couldn’t clear the log',
      message: 'Nothing was deleted. Restart the app, then clear it from Scan log.',
    });
  };
}
