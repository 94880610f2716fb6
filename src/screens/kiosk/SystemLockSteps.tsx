import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { StepList } from '../../ui/StepList';

const GUIDED_ACCESS = {
  title: 'Block Home with Guided Access',
  steps: [
    'In the Settings app, open Accessibility, then Guided Access. Switch it on and set a passcode.',
    'Set Display Auto-Lock to Never.',
    'Come back, switch on kiosk mode, then triple-click the side, top or Home button.',
  ],
  footer: 'With device management, use Single App Mode instead.',
};

const LOCK_TASK_MODE = {
  title: 'Block Home with lock task mode',
  steps: [
    'Enroll this device in your device management as a dedicated device.',
    'Allow Scan Browser to use lock task mode.',
    'Start Scan Browser again. Android locks the device to it.',
  ],
  footer:
    'No device management? Switch on App pinning in Android’s security settings, then pin Scan Browser from the recent apps.',
};

/** Only the operating system can keep the operator from leaving the app. */
export function SystemLockSteps(): ReactElement {
  return <StepList {...(Platform.OS === 'android' ? LOCK_TASK_MODE : GUIDED_ACCESS)} />;
}
