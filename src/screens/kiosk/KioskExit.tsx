import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ExitTapDetector } from '../../core/kiosk/ExitTapDetector';
import { useRuntime, useServices } from '../common/AppContext';
import { useIsKioskLocked } from '../common/useIsKioskLocked';
import { describePinFailure } from './describePinFailure';
import { PinPrompt } from './PinPrompt';

const CORNER_SIZE = 72;

/**
 * Wraps the Browser and offers the way out of kiosk mode. React Native reports each touch on a web
 * view to its ancestors as well (Android from `onInterceptTouchEvent`, iOS from a recognizer that
 * cancels no touches), so the wrapper counts taps and the page still receives them.
 */
export function KioskExit({ children }: { children: ReactNode }): ReactElement {
  const { kiosk } = useRuntime();
  const { clock } = useServices();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLocked = useIsKioskLocked();
  const isPromptOpen = useStore(kiosk.store, (state) => state.isExitPromptOpen);
  const [tapDetector] = useState(() => new ExitTapDetector(clock));
  const openPrompt = (): void => kiosk.openExitPrompt();

  function handleTouchStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const isInCorner =
      pageX >= width - insets.right - CORNER_SIZE && pageY <= insets.top + CORNER_SIZE;
    if (tapDetector.recordTap({ isInCorner })) openPrompt();
  }

  return (
    <>
      <View
        testID="kiosk-exit-area"
        collapsable={false}
        style={styles.fill}
        onTouchStart={handleTouchStart}
      >
        {children}
        {isLocked && (
          // Screen readers consume taps, so they get a button. iOS activates it through
          // `onAccessibilityTap`, and Android through the action.
          <View
            accessible
            role="button"
            aria-label="Exit kiosk mode"
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={openPrompt}
            onAccessibilityTap={openPrompt}
            style={styles.corner}
          />
        )}
      </View>
      {isPromptOpen && (
        <PinPrompt
          title="Enter PIN to exit kiosk"
          hint="Scanning is paused."
          onSubmit={async (pin) => describePinFailure(await kiosk.pauseKiosk(pin))}
          onCancel={() => kiosk.closeExitPrompt()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    pointerEvents: 'none',
  },
});
