import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './BackButton';
import { useListDetail } from './ListDetailContext';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from './tokens';

/** Leaves room for the error below the focused field. */
const KEYBOARD_CLEARANCE = 56;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScreenProps {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Set to `false` if `children` hold their own list. They then get no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Returns the props of a scroll view that draws a line below the header once it is scrolled. */
export function useScrollEdge(): Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'style'
> {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    style: [styles.scroller, isScrolled && styles.scrolled],
  };
}

/** The root screen of a tab, with a large title. */
export function ListScreen({
  title,
  actions,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollEdgeProps = useScrollEdge();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.column, styles.header]}>
        <Text
          role="heading"
          variant="largeTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {isScrollable ? (
        <ScrollView {...scrollEdgeProps} contentContainerStyle={[styles.column, styles.content]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
    </View>
  );
}

/** A detail or form screen. It keeps the focused field and `footer` above the keyboard. */
export function DetailScreen({
  title,
  actions,
  isScrollable = true,
  footer,
  children,
}: ScreenProps & { footer?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollEdgeProps = useScrollEdge();
  const navigation = useNavigation();
  const route = useRoute();
  const { selectedRoute } = useListDetail();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  // A visible tab bar applies the bottom inset itself.
  const bottomInset = tabBarHeight === 0 ? insets.bottom : 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const hasBackButton = selectedRoute?.key !== route.key;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.column, styles.header, hasBackButton && styles.headerWithBack]}>
        {hasBackButton && <BackButton onPress={navigation.goBack} />}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          {...scrollEdgeProps}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[styles.column, styles.content]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight + bottomInset }}
          style={[styles.footerBar, { paddingBottom: bottomInset }]}
        >
          <View
            style={[styles.column, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  headerWithBack: { gap: SPACING.xs, paddingLeft: 0 },
  title: { flex: 1 },
  scroller: { flex: 1, borderTopWidth: 1, borderTopColor: colors.background },
  scrolled: { borderTopColor: colors.border },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
