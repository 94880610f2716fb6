import {
  CommonActions,
  type NavigationHelpers,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListDetailContext } from './ListDetailContext';
import { createThemedStyles, useIsWideLayout } from './theme';

const ROOT_ROUTE_NAME = 'List';

const Stack = createNativeStackNavigator();

interface NavigatorProps {
  list: ReactNode;
  /** Fills the detail pane of a wide layout while nothing is selected. */
  placeholder: ReactNode;
  /** The `Screen` elements of the details. */
  children: ReactNode;
}

/**
 * Returns a native stack whose root is a list. In a wide layout the list moves to a pane beside
 * the stack. The stack stays mounted in both layouts, so a rotation keeps a half-filled form.
 */
export function createListDetailNavigator<ParamList extends ParamListBase>(): {
  Navigator: typeof ListDetailNavigator;
  Screen: ReturnType<typeof createNativeStackNavigator<ParamList>>['Screen'];
} {
  return { Navigator: ListDetailNavigator, Screen: createNativeStackNavigator<ParamList>().Screen };
}

function ListDetailNavigator({ list, placeholder, children }: NavigatorProps): ReactElement {
  const isSplit = useIsWideLayout();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isSplit || isMotionReduced ? 'none' : 'default',
      }}
      layout={({ state, navigation, children: stack }) => (
        <ListDetailLayout
          state={state}
          navigation={navigation}
          isSplit={isSplit}
          list={list}
          stack={stack}
        />
      )}
    >
      <Stack.Screen name={ROOT_ROUTE_NAME}>{() => (isSplit ? placeholder : list)}</Stack.Screen>
      {children}
    </Stack.Navigator>
  );
}

interface LayoutProps {
  state: StackNavigationState<ParamListBase>;
  navigation: NavigationHelpers<ParamListBase>;
  isSplit: boolean;
  list: ReactNode;
  stack: ReactNode;
}

function ListDetailLayout({ state, navigation, isSplit, list, stack }: LayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const detailRoute = state.routes[1] ?? null;

  function openDetail(name: string, params?: object): void {
    const isOpen =
      detailRoute?.name === name && JSON.stringify(detailRoute.params) === JSON.stringify(params);
    // A reset removes the previous detail, which emits the `beforeRemove` event that guards edits.
    const routes = [...state.routes.slice(0, 1), isOpen ? detailRoute : { name, params }];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: 1 }));
  }

  return (
    <ListDetailContext value={{ selectedRoute: isSplit ? detailRoute : null, openDetail }}>
      <View style={[styles.panes, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {isSplit && <View style={styles.listPane}>{list}</View>}
        <View style={styles.detailPane}>{stack}</View>
      </View>
    </ListDetailContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: {
    width: '36%',
    minWidth: 340,
    maxWidth: 420,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  detailPane: { flex: 1 },
}));
