import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime, useServices } from '../common/AppContext';
import { useIsKioskLocked } from '../common/useIsKioskLocked';
import { ScanFeedbackOverlay } from '../feedback/ScanFeedbackOverlay';
import { LoadProgressBar } from './LoadProgressBar';
import { PageCover } from './PageCover';

/** The one web view and everything that is drawn over it. */
export function PageArea(): ReactElement {
  const { browser } = useRuntime();
  const { PageView } = useServices();
  const source = useStore(browser.store, (state) => state.source);
  const viewKey = useStore(browser.store, (state) => state.viewKey);
  const failure = useStore(browser.store, (state) => state.failure);
  const shouldAutoplayMedia = useStore(browser.store, (state) => state.shouldAutoplayMedia);
  const isLocked = useIsKioskLocked();
  // Android forbids any use of a web view whose renderer process has terminated.
  const isRendererTerminated = useStore(
    browser.store,
    (state) => state.failure?.reason === 'rendererCrashed' && !state.isRetrying,
  );

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={failure !== null} style={styles.fill}>
        {source && !isRendererTerminated && (
          <PageView
            key={viewKey}
            source={source}
            delegate={browser}
            isKioskLocked={isLocked}
            shouldAutoplayMedia={shouldAutoplayMedia}
          />
        )}
      </View>
      {(failure || !source) && <PageCover failure={failure} />}
      <LoadProgressBar />
      <ScanFeedbackOverlay />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
