import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { BackButton } from './BackButton';
import { IconButton } from './IconButton';
import { SheetOverlayContext } from './SheetOverlayContext';
import { Text } from './Text';
import { createThemedStyles, useIsWideLayout } from './theme';
import { MAX_BAR_FONT_SCALE, MOTION_DURATION_MS, RADIUS, SPACING } from './tokens';

const MAX_SHEET_WIDTH = 560;
const MAX_TALL_SHEET_HEIGHT = 860;
const ENTRY_OFFSET = 64;
const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_DISMISS_DISTANCE = 96;

interface SheetProps {
  title: string;
  isVisible: boolean;
  /** Called for Close, the backdrop, a downward drag and Android's Back. The caller hides the sheet. */
  onClose(): void;
  /** Adds a Back button for a sheet with steps, and takes over Android's Back. */
  onBack?(): void;
  /** Fills the height, for content that grows while the sheet is open. */
  isTall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal panel: at the bottom edge of a phone, and centered on a tablet. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isMotionReduced = useReducedMotion();
  const overlay = useContext(SheetOverlayContext);
  const { onClose, onBack } = panelProps;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => (onBack ?? onClose)()}
    >
      {/* Android renders a Modal in its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <View
            style={[
              styles.placement,
              isWide && styles.widePlacement,
              { paddingTop: insets.top + SPACING.md },
            ]}
          >
            <SheetPanel {...panelProps} />
          </View>
        </KeyboardAvoidingView>
        {overlay}
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  onBack,
  isTall = false,
  footer,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const bottomInset = isWide ? 0 : insets.bottom;
  // Without a footer, the content scrolls under the home indicator and its padding clears it.
  const contentInset = footer ? 0 : bottomInset;

  const dragOffset = useSharedValue(useReducedMotion() ? 0 : ENTRY_OFFSET);
  useEffect(() => dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [dragOffset]);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DRAG_DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isTall && styles.tallPanel,
        isWide && styles.widePanel,
        { paddingBottom: bottomInset - contentInset },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          {!isWide && <View style={styles.grabber} />}
          <View style={[styles.header, onBack && styles.headerWithBack]}>
            {onBack && <BackButton onPress={onBack} />}
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              isFilled
              icon={X}
              iconSize={18}
              color="textMuted"
              label="Close"
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + contentInset }]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  placement: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  widePlacement: { justifyContent: 'center', paddingBottom: SPACING.xxl },
  panel: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  tallPanel: { flexGrow: 1, maxHeight: MAX_TALL_SHEET_HEIGHT },
  widePanel: { borderRadius: RADIUS.sheet, paddingTop: SPACING.sm },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  headerWithBack: { paddingLeft: SPACING.xs },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
