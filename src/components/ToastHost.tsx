import {type ReactNode, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useAppContext} from '../providers/AppContextProvider';
import {FIXED_COLORS} from '../theme/colors';
import {PAGE_MARGIN, RADIUS, SIZE, SPACING} from '../theme/layout';
import {dismissToast} from '../workflows/toasts';
import {Button} from './Button';
import {FadeIn} from './FadeIn';
import {Notice} from './Notice';

const DISPLAY_DURATION_MS = 6_000;
const ACTION_DISPLAY_DURATION_MS = 12_000;

/** Shows the current toast below the header. An error with an action stays until it is dismissed. */
export function ToastHost(): ReactNode {
  const context = useAppContext();
  const toast = useStore(context.stores.toasts, state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast || (toast.action && toast.tone === 'error')) {
      return undefined;
    }
    const durationMs = toast.action ? ACTION_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS;
    const timer = setTimeout(() => dismissToast(context), durationMs);
    return () => clearTimeout(timer);
  }, [context, toast]);

  if (!toast) {
    return null;
  }
  const {action, ...message} = toast;
  return (
    <FadeIn key={toast.title} style={[styles.toast, {top: insets.top + SIZE.button + SPACING.xs}]}>
      <Notice {...message} onDismiss={() => dismissToast(context)}>
        {action && (
          <Button
            label={action.label}
            isCompact
            onPress={() => {
              dismissToast(context);
              action.onPress();
            }}
          />
        )}
      </Notice>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    borderRadius: RADIUS.card,
    boxShadow: `0 10px 30px ${FIXED_COLORS.shadow}`,
  },
});
