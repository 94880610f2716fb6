import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { systemClock } from '../core/common/Clock';
import type { Dialogs, FilePicker, Sharing } from '../core/common/systemServices';
import type { CoreServices } from '../core/createRuntime';
import { appLifecycle } from './appLifecycle';
import { dialogs } from './dialogs';
import { createFeedbackPlayer } from './feedbackPlayer';
import { filePicker } from './filePicker';
import { NativePageView } from './NativePageView';
import { printer } from './printer';
import { screenWakeLock } from './screenWakeLock';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { openSqlConnection } from './sqlite';
import { systemLinks } from './systemLinks';

interface SystemServices extends Omit<CoreServices, 'deviceServices'> {
  PageView: typeof NativePageView;
  dialogs: Dialogs;
  sharing: Sharing;
  filePicker: FilePicker;
  appVersion: string;
}

/** Returns every adapter except the readers' ones, whose native modules Expo Go lacks. */
export function createSystemServices(): SystemServices {
  return {
    clock: systemClock,
    generateId: randomUUID,
    openSqlConnection,
    secureStore,
    appLifecycle,
    feedbackPlayer: createFeedbackPlayer(),
    printer,
    systemLinks,
    screenWakeLock,
    PageView: NativePageView,
    dialogs,
    sharing,
    filePicker,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
