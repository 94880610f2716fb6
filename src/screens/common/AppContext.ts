import { createContext, useContext, type ComponentType } from 'react';
import type { PageViewProps } from '../../core/browser/PageView';
import type { Clock } from '../../core/common/Clock';
import type { Dialogs, FilePicker, Sharing, SystemLinks } from '../../core/common/systemServices';
import type { Runtime } from '../../core/createRuntime';

/** Everything that the screens need from the platform. */
export interface ScreenServices {
  PageView: ComponentType<PageViewProps>;
  dialogs: Dialogs;
  sharing: Sharing;
  filePicker: FilePicker;
  systemLinks: SystemLinks;
  clock: Clock;
  generateId(): string;
  appVersion: string;
}

interface AppContextValue {
  runtime: Runtime;
  services: ScreenServices;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useRuntime and useServices require an AppContext provider');
  return value;
}

export function useRuntime(): Runtime {
  return useAppContext().runtime;
}

export function useServices(): ScreenServices {
  return useAppContext().services;
}
