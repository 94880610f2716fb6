import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { describeAddress } from '../../core/browser/describeAddress';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRuntime } from '../common/AppContext';
import { AddressEditor } from './AddressEditor';

const SECURITY_ICONS = { secure: Lock, insecure: LockOpen, none: Globe };

export function AddressBar(): ReactElement {
  const { browser } = useRuntime();
  const styles = useStyles();
  const url = useStore(browser.store, (state) => state.url);
  const isEditing = useStore(browser.store, (state) => state.isEditingAddress);
  const isLoading = useStore(browser.store, (state) => state.loadProgress < 1);
  const hasFailed = useStore(browser.store, (state) => state.failure !== null);
  if (isEditing) return <AddressEditor url={url} />;

  const address = describeAddress(url);
  const security = hasFailed ? 'none' : address.security;
  const isInsecure = security === 'insecure';
  const path = url === null ? 'Enter a web address' : address.path;
  return (
    <View style={styles.bar}>
      <Touchable
        role="button"
        aria-label={`Address, ${isInsecure ? 'not secure, ' : ''}${address.host}${path}`}
        onPress={() => browser.setEditingAddress(true)}
        style={styles.address}
      >
        <Icon
          source={SECURITY_ICONS[security]}
          size={16}
          color={isInsecure ? 'warning' : 'textMuted'}
        />
        {isInsecure && (
          <Text variant="label" color="warning" maxFontSizeMultiplier={1}>
            Not secure
          </Text>
        )}
        <Text numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
          {address.host}
          <Text color="textMuted">{path}</Text>
        </Text>
      </Touchable>
      {url !== null && (
        <IconButton
          icon={isLoading ? X : RotateCw}
          label={isLoading ? 'Stop loading' : 'Reload'}
          iconSize={18}
          color="textMuted"
          onPress={() => (isLoading ? browser.stopLoading() : browser.reload())}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1 },
}));
