import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TabParamList } from '../screens/common/routes';
import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { MAX_BAR_FONT_SCALE } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const MAX_TAB_WIDTH = 150;

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Browser: Globe,
  Devices: ScanBarcode,
  Rules: Crosshair,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function pressTab(key: string, name: string): void {
    // A stack answers `tabPress` on its own tab by returning to its list.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => pressTab(key, name)}
            style={styles.tab}
          >
            <Icon
              source={TAB_ICONS[name as keyof TabParamList]}
              size={24}
              color={color}
              strokeWidth={isSelected ? 2.25 : 1.9}
            />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_TAB_WIDTH,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 4,
  },
}));
