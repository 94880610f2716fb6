import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createRuntime, type Runtime } from '../core/createRuntime';
import { AppContext } from '../screens/common/AppContext';
import { NoticeHost } from '../screens/feedback/notices';
import { createThemedStyles, useColors } from '../ui/theme';
import { FONT_SOURCES } from '../ui/typography';
import { AppTabs } from './AppTabs';
import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';
import type { Services } from './Services';
import { useStartup } from './useStartup';

interface AppProps {
  services: Services;
  /** Lets an entry point prepare the runtime before the first frame. */
  openRuntime?(services: Services): Promise<Runtime>;
}

export function App({ services, openRuntime = createRuntime }: AppProps): ReactElement {
  const styles = useStyles();
  const { background } = useColors();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { startup, isRetrying, retryStartup } = useStartup(
    useCallback(() => openRuntime(services), [openRuntime, services]),
  );
  // After a font error, the system font draws the text.
  const isSettled = (areFontsLoaded || fontError !== null) && startup.status !== 'loading';

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  // The window's own background shows during a rotation.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {isSettled && startup.status === 'ready' && (
            <RunningApp runtime={startup.runtime} services={services} />
          )}
          {isSettled && startup.status === 'failed' && (
            <FailureScreen
              icon={DatabaseZap}
              title="Your data didn’t open"
              message="Free up some storage, then try again. If that doesn’t help, reinstall the app and import your configuration file."
              error={startup.error}
              isRetrying={isRetrying}
              onRetry={retryStartup}
            />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp({ runtime, services }: { runtime: Runtime; services: Services }): ReactElement {
  const contextValue = useMemo(() => ({ runtime, services }), [runtime, services]);
  return (
    <AppContext value={contextValue}>
      <ErrorBoundary>
        <NoticeHost>
          <AppTabs />
        </NoticeHost>
      </ErrorBoundary>
    </AppContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
