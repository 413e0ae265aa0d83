import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector, type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useBackButton} from '../hooks/useBackButton';
import {useGuardedPress} from '../hooks/useGuardedPress';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {useTheme} from '../providers/ThemeProvider';
import {RADIUS, SPACING} from '../theme/layout';
import {MOTION} from '../theme/motion';

const TIMING = {duration: MOTION.sheetDurationMs, easing: Easing.out(Easing.cubic)};
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const HANDLE_AREA_HEIGHT = 24;

function useDismissGesture(
  dragOffset: SharedValue<number>,
  onDismiss: () => void,
  isEnabled: boolean,
): PanGesture {
  return usePanGesture({
    enabled: isEnabled,
    activeOffsetY: 10,
    onUpdate: event => dragOffset.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      dragOffset.set(withTiming(0, TIMING));
    },
  });
}

interface SheetPanelProps extends PropsWithChildren {
  label: string;
  isVisible: boolean;
  variant?: 'modal' | 'tool';
  minHeight?: number;
  onTopChange?: (top: number) => void;
  onClose: () => void;
  onHidden: () => void;
}

/** The scrim, the motion, the keyboard avoidance and the drag-to-dismiss gesture of a `Sheet`. */
export function SheetPanel({
  label,
  isVisible,
  variant = 'modal',
  minHeight,
  onTopChange,
  onClose,
  onHidden,
  children,
}: SheetPanelProps): ReactNode {
  const {palette} = useTheme();
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const panelHeight = panelSize?.height ?? screenHeight;
  const isScrollable = contentHeight > Math.ceil(panelHeight) - HANDLE_AREA_HEIGHT;
  const scrollViewRef = useRef<ScrollView>(null);
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  const isModal = variant === 'modal';
  // On Android, a touch on a view with no background also reaches a gesture detector behind it.
  const scrimColor = isModal ? palette.scrim : palette.overlayTransparent;
  const scrimPress = useGuardedPress(label, onClose);
  useBackButton(onClose, isVisible);

  const handleHidden = useEffectEvent(onHidden);
  useEffect(() => {
    const notifyHidden = (): void => handleHidden();
    if (isVisible) {
      dragOffset.set(0);
    } else {
      Keyboard.dismiss();
    }
    openProgress.set(
      withTiming(isVisible ? 1 : 0, TIMING, isFinished => {
        if (isFinished && !isVisible) {
          scheduleOnRN(notifyHidden);
        }
      }),
    );
  }, [isVisible, openProgress, dragOffset]);

  function revealFormButton(): void {
    if (Keyboard.isVisible()) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  const handleDrag = useDismissGesture(dragOffset, onClose, true);
  const contentDrag = useDismissGesture(dragOffset, onClose, isModal && !isScrollable);

  const scrimStyle = useAnimatedStyle(() => ({opacity: openProgress.get()}));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - openProgress.get()) * panelHeight + dragOffset.get()}],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      aria-label={label}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      style={[styles.container, !isVisible && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, {backgroundColor: scrimColor}, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          {...scrimPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        testID="sheet-panel"
        onLayout={event => {
          handlePanelLayout(event);
          onTopChange?.(event.nativeEvent.layout.y);
        }}
        style={[
          styles.panel,
          {minHeight, marginTop: insets.top + SPACING.lg, backgroundColor: palette.sheetSurface},
          panelStyle,
        ]}
      >
        <GestureDetector gesture={handleDrag}>
          <View style={styles.handleArea}>
            <View style={[styles.handle, {backgroundColor: palette.track}]} />
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollViewRef}
          scrollEnabled={isScrollable}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFormButton}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          <GestureDetector gesture={contentDrag}>
            <View style={[styles.content, {paddingBottom: Math.max(insets.bottom, SPACING.lg)}]}>
              {children}
            </View>
          </GestureDetector>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
  inert: {pointerEvents: 'none'},
  panel: {flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet},
  handleArea: {height: HANDLE_AREA_HEIGHT, alignItems: 'center', paddingTop: SPACING.sm},
  handle: {width: 40, height: 5, borderRadius: RADIUS.pill},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.xl},
});
