import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { SAMPLE_PAGE } from '../../core/browser/samplePage';
import { IconButton } from '../../ui/IconButton';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useRuntime, useServices } from '../common/AppContext';
import { useRunAction } from '../common/useRunAction';
import { AddressBar } from './AddressBar';
import { DeviceBadge } from './DeviceBadge';

const MIN_SINGLE_ROW_WIDTH = 640;
const SHARE_FAILURE = { title: 'Couldn’t share', message: 'Try again in a moment.' };

/** Two rows on an upright phone, and one in landscape or on a tablet. */
export function BrowserToolbar(): ReactElement {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  // The address bar keeps its position in the tree, so that rotation does not lose typed text.
  return (
    <View style={[styles.toolbar, isWide && styles.wideToolbar]}>
      {isWide && <HistoryButtons />}
      <View style={isWide ? styles.wideAddress : styles.address}>
        <AddressBar />
      </View>
      <View style={styles.controls}>
        {!isWide && <HistoryButtons />}
        <DeviceBadge />
        <PageButtons />
      </View>
    </View>
  );
}

function HistoryButtons(): ReactElement {
  const { browser } = useRuntime();
  const styles = useStyles();
  const canGoBack = useStore(browser.store, (state) => state.canGoBack);
  const canGoForward = useStore(browser.store, (state) => state.canGoForward);
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={ChevronLeft}
        iconSize={24}
        label="Back"
        isDisabled={!canGoBack}
        onPress={() => browser.goBack()}
      />
      <IconButton
        icon={ChevronRight}
        iconSize={24}
        label="Forward"
        isDisabled={!canGoForward}
        onPress={() => browser.goForward()}
      />
    </View>
  );
}

function PageButtons(): ReactElement {
  const { browser } = useRuntime();
  const { sharing } = useServices();
  const runAction = useRunAction();
  const styles = useStyles();
  const url = useStore(browser.store, (state) => state.url);
  const hasFailed = useStore(browser.store, (state) => state.failure !== null);

  async function sharePage(): Promise<void> {
    if (url !== null) await runAction(() => sharing.shareUrl(url), SHARE_FAILURE);
    browser.requestFocus();
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Printer}
        label="Print"
        isDisabled={url === null || hasFailed}
        onPress={() => void browser.printPage()}
      />
      <IconButton
        icon={Platform.OS === 'android' ? Share2 : Share}
        label="Share"
        isDisabled={url === null || url === SAMPLE_PAGE.url}
        onPress={() => void sharePage()}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  wideToolbar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  address: { marginHorizontal: SPACING.sm },
  wideAddress: { flex: 1, marginLeft: SPACING.sm, marginRight: SPACING.md },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row' },
}));
