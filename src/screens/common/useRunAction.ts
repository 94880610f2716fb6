import { useServices } from './AppContext';

interface FailureText {
  title: string;
  message: string;
}

const SAVE_FAILURE: FailureText = {
  title: 'Couldn’t save',
  message: 'Nothing was changed. Check that this device has free storage, then try again.',
};

/** Resolves to `false` if `action` failed, after showing `failureText`. It never rejects. */
type RunAction = (action: () => Promise<unknown>, failureText?: FailureText) => Promise<boolean>;

/** Failures appear in a dialog, which stays until the user has read it. */
export function useRunAction(): RunAction {
  const { dialogs } = useServices();
  return async (action, failureText = SAVE_FAILURE) => {
    try {
      await action();
      return true;
    } catch {
      void dialogs.showMessage(failureText);
      return false;
    }
  };
}
