import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, SINGLE_LINE} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import type {AiJobPhase} from '../../store/aiJobStore';
import type {BatchItemStatus} from '../../store/batchStore';
import {AI_JOB_PHASE_NAMES} from '../../text/aiJobText';
import {type ColorName, FIXED_COLORS} from '../../theme/colors';
import type {IconName} from '../../theme/icons';
import {RADIUS, SPACING} from '../../theme/layout';

interface StatusBadgeProps {
  label: string;
  icon: IconName;
  iconColor: ColorName;
}

export const STATUS_BADGES: Record<BatchItemStatus | AiJobPhase, StatusBadgeProps> = {
  importing: {label: 'Opening', icon: 'image', iconColor: 'overlayText'},
  rejected: {label: 'Skipped', icon: 'alert-circle', iconColor: 'overlayAccent'},
  preparing: {label: 'Waiting', icon: 'time', iconColor: 'overlayText'},
  imported: {label: 'Ready', icon: 'image', iconColor: 'overlayText'},
  queued: {label: 'Waiting', icon: 'time', iconColor: 'overlayText'},
  running: {
    label: AI_JOB_PHASE_NAMES.downloading,
    icon: 'color-wand',
    iconColor: 'overlayCreditIcon',
  },
  uploading: {
    label: AI_JOB_PHASE_NAMES.uploading,
    icon: 'arrow-up-circle',
    iconColor: 'overlayCreditIcon',
  },
  processing: {
    label: AI_JOB_PHASE_NAMES.processing,
    icon: 'sparkles',
    iconColor: 'overlayCreditIcon',
  },
  downloading: {
    label: AI_JOB_PHASE_NAMES.downloading,
    icon: 'color-wand',
    iconColor: 'overlayCreditIcon',
  },
  cancelling: {label: 'Cancelling', icon: 'close-circle', iconColor: 'overlayText'},
  succeeded: {label: 'Done', icon: 'checkmark-circle', iconColor: 'overlaySuccess'},
  failed: {label: 'Retry', icon: 'refresh', iconColor: 'overlayAccent'},
  cancelled: {label: 'Cancelled', icon: 'refresh', iconColor: 'overlayText'},
};

/** Lies over the bottom left corner of a tile. */
export function StatusBadge({label, icon, iconColor}: StatusBadgeProps): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={13} color={iconColor} />
      <AppText variant="footnote" color="overlayText" {...SINGLE_LINE} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: SPACING.xs,
    paddingLeft: 5,
    paddingRight: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
  label: {flexShrink: 1},
});
