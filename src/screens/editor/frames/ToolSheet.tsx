import {type PropsWithChildren, type ReactNode, useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {SPACING} from '../../../theme/layout';
import {useControlsHeight} from '../dock/DockSurface';
import type {EditSession} from '../useEditSession';

/** Only iOS has the `Will` events, with which a layout changes while the keyboard moves. */
function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsVisible(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

interface ToolSheetProps extends PropsWithChildren {
  session: EditSession;
  title: string;
  isVisible: boolean;
  onClose: () => void;
}

/** A sheet that covers the dock and not the photo, so that each change shows at once. */
export function ToolSheet({
  session: {setSheetTop},
  title,
  isVisible,
  onClose,
  children,
}: ToolSheetProps): ReactNode {
  const controlsHeight = useControlsHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [top, setTop] = useState<number | null>(null);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setSheetTop(top);
    return () => setSheetTop(null);
  }, [isVisible, top, setSheetTop]);

  return (
    <Sheet
      label={title}
      variant="tool"
      isVisible={isVisible}
      minHeight={isKeyboardVisible ? 0 : controlsHeight}
      onTopChange={setTop}
      onClose={onClose}
    >
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" {...SINGLE_LINE} style={styles.title}>
            {title}
          </AppText>
          <Button label="Done" variant="link" isCompact onPress={onClose} style={styles.done} />
        </View>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: 6},
  header: {flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.xs},
  title: {flex: 1},
  done: {marginRight: -SPACING.lg},
});
