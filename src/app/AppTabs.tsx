import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { BrowserTab } from '../screens/browser/BrowserTab';
import { useRuntime } from '../screens/common/AppContext';
import type { TabParamList } from '../screens/common/routes';
import { useIsKioskLocked } from '../screens/common/useIsKioskLocked';
import { DevicesTab } from '../screens/devices/DevicesTab';
import { RulesTab } from '../screens/rules/RulesTab';
import { SettingsTab } from '../screens/settings/SettingsTab';
import { useActiveColorScheme } from '../ui/theme';
import { NAVIGATION_THEMES } from './navigationThemes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function AppTabs(): ReactElement {
  const { browser, inspector } = useRuntime();
  const colorScheme = useActiveColorScheme();
  const navigation = useNavigationContainerRef<TabParamList>();
  const isLocked = useIsKioskLocked();
  const isPicking = useStore(inspector.store, (state) => state.picking !== null);

  useEffect(
    () => (isPicking ? showBrowserTemporarily(navigation) : undefined),
    [isPicking, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEMES[colorScheme]}
      documentTitle={{ enabled: false }}
    >
      {/* The picker's header is accent-colored, so it needs the opposite content color. */}
      <StatusBar hidden={isLocked} style={isPicking ? 'inverted' : 'auto'} />
      <Tabs.Navigator
        // A detached web view stops its timers and layout, which the rule editor's Test needs.
        detachInactiveScreens={false}
        screenOptions={{ headerShown: false }}
        screenListeners={{ blur: () => Keyboard.dismiss() }}
        tabBar={(tabBarProps) => (isLocked || isPicking ? null : <TabBar {...tabBarProps} />)}
      >
        <Tabs.Screen
          name="Browser"
          component={BrowserTab}
          listeners={{
            focus: () => browser.setShowing(true),
            blur: () => browser.setShowing(false),
          }}
        />
        {/* A locked kiosk has no other route, so no action and no open sheet can reach one. */}
        {!isLocked && (
          <>
            <Tabs.Screen name="Devices" component={DevicesTab} />
            <Tabs.Screen name="Rules" component={RulesTab} />
            <Tabs.Screen name="Settings" component={SettingsTab} />
          </>
        )}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

/** Switches to the Browser, and returns a function that switches back to the current tab. */
function showBrowserTemporarily(navigation: NavigationContainerRef<TabParamList>): () => void {
  const state = navigation.getRootState();
  const previousTabName = state?.routes[state.index]?.name as keyof TabParamList;
  navigation.navigate('Browser');
  return () => {
    if (navigation.isReady()) navigation.navigate(previousTabName);
  };
}
