import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {Toast} from '../store/toastStore';
import type {ColorName} from '../theme/colors';
import type {IconName} from '../theme/icons';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const TONE_ICONS: Record<Toast['tone'], {name: IconName; color: ColorName}> = {
  success: {name: 'checkmark-circle', color: 'success'},
  error: {name: 'alert-circle', color: 'error'},
  info: {name: 'information-circle', color: 'textSecondary'},
};

interface NoticeProps extends PropsWithChildren, Omit<Toast, 'action'> {
  onDismiss?: () => void;
}

/** A message in a card, which the screen reader announces. Its children go below the text. */
export function Notice({tone, title, detail, onDismiss, children}: NoticeProps): ReactNode {
  useAnnouncement(`${title}. ${detail ?? ''}`);
  return (
    <Card role="alert" style={styles.card}>
      <Icon {...TONE_ICONS[tone]} size={22} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" style={onDismiss && styles.titleBesideButton}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          iconSize={18}
          color="textSecondary"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: 14},
  text: {flex: 1},
  actions: {flexDirection: 'row', gap: SPACING.sm, marginTop: 10},
  titleBesideButton: {marginRight: SPACING.xxl},
  dismissButton: {position: 'absolute', top: 2, right: 2},
});
