import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';
import { useContext, useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { TabParamList } from '../screens/common/routes';
import type { RulesParamList } from '../screens/rules/routes';
import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles, useIsWideLayout } from '../ui/theme';
import { MAX_BAR_FONT_SCALE } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const MAX_TAB_WIDTH = 150;
/** On a phone, this route needs the tab bar's height for its own footer. */
const FULL_HEIGHT_ROUTE_NAME: keyof RulesParamList = 'RuleEditor';

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Browser: Globe,
  Devices: ScanBarcode,
  Rules: Crosshair,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const tabRoute = state.routes[state.index];
  const isHidden =
    !useIsWideLayout() &&
    tabRoute !== undefined &&
    getFocusedRouteNameFromRoute(tabRoute) === FULL_HEIGHT_ROUTE_NAME;

  useEffect(() => {
    if (isHidden) reportHeight?.(0);
  }, [isHidden, reportHeight]);
  if (isHidden) return null;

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
            // iOS has no trait for the tab role, and labels in a bar scale only up to a limit.
            aria-valuetext={Platform.select({ ios: `tab ${index + 1} of ${state.routes.length}` })}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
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
