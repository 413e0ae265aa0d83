import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../theme/icons';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconBadge} from './IconBadge';
import {Sheet} from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: ReactNode;
  confirmLabel: string;
  cancelLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. Its children go above the buttons. */
export function ConfirmSheet({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet label={title} isVisible={isVisible} onClose={onClose}>
      <IconBadge icon={icon} color="error" isLarge />
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
      <Button label={confirmLabel} variant="destructive" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: {gap: 6, marginBottom: SPACING.xs},
});
