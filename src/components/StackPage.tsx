import {useNavigation} from '@react-navigation/native';
import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {useToastOffset} from '../hooks/useToastOffset';
import {SPACING} from '../theme/layout';
import {IconButton} from './IconButton';
import {Screen} from './Screen';
import {ScrollDivider, useIsScrolled} from './ScrollDivider';

const SCROLL_THROTTLE_MS = 16;
const EXIT_BUTTONS = {
  back: {icon: 'chevron-back', label: 'Back'},
  close: {icon: 'close', label: 'Close'},
} as const;

interface StackPageProps extends PropsWithChildren {
  exitButton: keyof typeof EXIT_BUTTONS;
  /** Shown opposite the exit button. */
  accessory?: ReactNode;
  /** Stays at the bottom while the children scroll. */
  footer?: ReactNode;
  /** False when the children include a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** A screen above the tabs: an exit button, content that avoids the keyboard, and a footer. */
export function StackPage({
  exitButton,
  accessory,
  footer,
  isScrollable = true,
  children,
}: StackPageProps): ReactNode {
  const navigation = useNavigation();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const [isScrolled, handleScroll] = useIsScrolled();
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportSize !== null && contentHeight > viewportSize.height + SPACING.md;
  const contentPaddingBottom = SPACING.md + (footer ? 0 : bottomInset);
  const [footerSize, handleFooterLayout] = useLayoutSize();
  useToastOffset(SPACING.sm + (footer && footerSize ? footerSize.height : bottomInset));
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.header}>
          <IconButton
            {...EXIT_BUTTONS[exitButton]}
            iconSize={26}
            onPress={() => navigation.goBack()}
          />
          {accessory}
        </View>
        <ScrollDivider isVisible={isScrolled} />
        {isScrollable ? (
          <ScrollView
            onLayout={handleViewportLayout}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            onScroll={handleScroll}
            scrollEventThrottle={SCROLL_THROTTLE_MS}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, {paddingBottom: contentPaddingBottom}]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <>
            <ScrollDivider isVisible={isOverflowing} />
            <View
              onLayout={handleFooterLayout}
              style={[styles.footer, {paddingBottom: bottomInset}]}
            >
              {footer}
            </View>
          </>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xl,
  },
  content: {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.xl},
  footer: {paddingTop: SPACING.sm, paddingHorizontal: SPACING.xl},
});
