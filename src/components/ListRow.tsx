import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../theme/icons';
import {RADIUS, SIZE, SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {ICON_BADGE_SIZE, IconBadge} from './IconBadge';
import {PressableScale} from './PressableScale';
import {Pulse} from './Pulse';
import {Spinner} from './Spinner';
import {TextSkeleton} from './TextSkeleton';

interface ListRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** A control or a value at the end of the row. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress?: () => void;
}

export function ListRow({
  icon,
  title,
  detail,
  accessory,
  hasChevron = false,
  isDestructive = false,
  isBusy = false,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      <IconBadge icon={icon} color={isDestructive ? 'error' : 'accent'} />
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={isDestructive ? 'error' : 'textPrimary'}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {isBusy ? <Spinner /> : accessory}
      {hasChevron && !isBusy && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableScale
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

/** The shape of a row with a detail and a value, while it loads. */
export function ListRowSkeleton(): ReactNode {
  return (
    <View style={styles.row}>
      <Pulse style={styles.badgeSkeleton} />
      <View style={styles.text}>
        <TextSkeleton variant="bodyMedium" width="55%" />
        <TextSkeleton variant="caption" width="40%" />
      </View>
      <TextSkeleton variant="subheading" width={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: {flex: 1},
  badgeSkeleton: {width: ICON_BADGE_SIZE, height: ICON_BADGE_SIZE, borderRadius: RADIUS.badge},
});
