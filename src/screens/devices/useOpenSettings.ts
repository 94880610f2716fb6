import { useServices } from '../common/AppContext';
import { useRunAction } from '../common/useRunAction';

/** Returns a function that opens this app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { systemLinks } = useServices();
  const runAction = useRunAction();
  return () =>
    void runAction(() => systemLinks.openAppSettings(), {
      title: 'Couldn’t open settings',
      message: 'Open the Settings app and choose Scan Browser.',
    });
}
