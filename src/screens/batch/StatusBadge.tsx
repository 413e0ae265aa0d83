import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, SINGLE_LINE} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import type {BatchItem, BatchItemStatus} from '../../project/batch';
import {hasUnsavedChanges, type Project} from '../../project/project';
import type {AiJobPhase} from '../../store/aiJobStore';
import {AI_JOB_PHASE_NAMES} from '../../text/aiJobText';
import {type ColorName, FIXED_COLORS} from '../../theme/colors';
import type {IconName} from '../../theme/icons';
import {RADIUS, SPACING} from '../../theme/layout';

interface StatusBadgeProps {
  label: string;
  icon: IconName;
  iconColor: ColorName;
}

const STATUS_BADGES: Record<BatchItemStatus | AiJobPhase, StatusBadgeProps> = {
  importing: {label: 'Opening', icon: 'image', iconColor: 'overlayText'},
  rejected: {label: 'Skipped', icon: 'alert-circle', iconColor: 'overlayAccent'},
  preparing: {label: 'Waiting', icon: 'time', iconColor: 'overlayText'},
  delayed: {label: 'Waiting', icon: 'time', iconColor: 'overlayText'},
  imported: {label: 'Reframe', icon: 'crop', iconColor: 'overlayText'},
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
  failed: {label: 'Failed', icon: 'alert-circle', iconColor: 'overlayAccent'},
  cancelled: {label: 'Cancelled', icon: 'close-circle', iconColor: 'overlayText'},
};

const UNSAVED_BADGE: StatusBadgeProps = {
  label: 'Unsaved',
  icon: 'create-outline',
  iconColor: 'overlayText',
};

const BADGE_BY_ERROR_CODE: Partial<Record<string, StatusBadgeProps>> = {
  refused: {label: 'Refused', icon: 'ban', iconColor: 'overlayAccent'},
  download_failed: {label: 'Download', icon: 'cloud-download', iconColor: 'overlayAccent'},
  job_timeout: {label: 'Timed out', icon: 'time', iconColor: 'overlayAccent'},
};

export function getStatusBadge(
  {status, failure}: BatchItem,
  project: Project | undefined,
  jobPhase: AiJobPhase | undefined,
): StatusBadgeProps {
  if (jobPhase) {
    return STATUS_BADGES[jobPhase];
  }
  if (status === 'succeeded' && project && hasUnsavedChanges(project)) {
    return UNSAVED_BADGE;
  }
  return (failure && BADGE_BY_ERROR_CODE[failure.errorCode]) ?? STATUS_BADGES[status];
}

/** Lies over the bottom left corner of a tile. */
export function StatusBadge({label, icon, iconColor}: StatusBadgeProps): ReactNode {
  const hasRoomForIcon = !useIsNarrowScreen();
  return (
    <View style={styles.badge}>
      {hasRoomForIcon && <Icon name={icon} size={13} color={iconColor} />}
      <AppText variant="footnote" color="overlayText" {...SINGLE_LINE}>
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
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
});
