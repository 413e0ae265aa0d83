import {type ReactNode, useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useAppContext} from '../providers/AppContextProvider';
import {useTheme} from '../providers/ThemeProvider';
import type {Toast} from '../store/toastStore';
import {FIXED_COLORS} from '../theme/colors';
import {PAGE_MARGIN, RADIUS, SIZE, SPACING} from '../theme/layout';
import {dismissToast} from '../workflows/toasts';
import {Button} from './Button';
import {FadeIn} from './FadeIn';
import {Notice} from './Notice';

const DISPLAY_DURATION_MS = 6_000;
const ACTION_DISPLAY_DURATION_MS = 12_000;

function ToastNotice({toast: {action, ...message}}: {toast: Toast}): ReactNode {
  const context = useAppContext();
  return (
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
  );
}

/** Shows the current toast. An error with an action stays until it is dismissed. */
export function ToastHost(): ReactNode {
  const context = useAppContext();
  const {toast, bottomOffset} = useStore(context.stores.toasts);
  const {palette} = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast || (toast.action && toast.tone === 'error')) {
      return undefined;
    }
    const durationMs = toast.action ? ACTION_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS;
    const timer = setTimeout(() => dismissToast(context), durationMs);
    return () => clearTimeout(timer);
  }, [context, toast]);

  const position =
    bottomOffset === null
      ? {marginTop: insets.top + SIZE.button + SPACING.xs}
      : {marginTop: 'auto' as const, marginBottom: bottomOffset};
  // The outline separates the toast from a dark surface, on which the shadow does not show.
  const boxShadow = `0 0 0 1px ${palette.track}, 0 10px 30px ${FIXED_COLORS.shadow}`;
  // The view stays mounted, because it ignores a keyboard that opened before its mount.
  return (
    <KeyboardAvoidingView
      testID="toast-host"
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.host]}
    >
      {toast && (
        <FadeIn key={toast.title} style={[styles.toast, position, {boxShadow}]}>
          <ToastNotice toast={toast} />
        </FadeIn>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: {pointerEvents: 'box-none'},
  toast: {marginHorizontal: PAGE_MARGIN, borderRadius: RADIUS.card},
});
