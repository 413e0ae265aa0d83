import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {OverlayLabel} from '../../components/OverlayLabel';
import type {JobStatus} from '../../text/projectStatus';
import type {ColorName} from '../../theme/colors';
import type {IconName} from '../../theme/icons';
import {SPACING} from '../../theme/layout';
import {JobStatusText} from './JobStatusText';

export const UNSAVED_CHANGES_LABEL = 'Unsaved changes';

/** In a narrower tile, "Unsaved changes" fits one line only without its icon. */
const MIN_TILE_WIDTH_FOR_ICONS = 156;

interface BadgeIcon {
  icon: IconName;
  iconColor: ColorName;
}

const ICON_BY_KIND: Record<JobStatus['kind'] | 'unsaved', BadgeIcon> = {
  running: {icon: 'hourglass-outline', iconColor: 'overlayAccent'},
  failed: {icon: 'alert-circle', iconColor: 'overlayError'},
  newResult: {icon: 'sparkles', iconColor: 'overlayCreditIcon'},
  unsaved: {icon: 'create-outline', iconColor: 'overlayText'},
};

interface StatusBadgesProps {
  jobStatus: JobStatus | null;
  isChanged: boolean;
  tileWidth: number;
}

/** Lies over the bottom of a print's tile. The actions sheet gives the cause of a failure. */
export function StatusBadges({jobStatus, isChanged, tileWidth}: StatusBadgesProps): ReactNode {
  const isWide = tileWidth >= MIN_TILE_WIDTH_FOR_ICONS;
  return (
    <View style={styles.badges}>
      {jobStatus && (
        <OverlayLabel {...((isWide || !jobStatus.startedAt) && ICON_BY_KIND[jobStatus.kind])}>
          {jobStatus.kind === 'failed' ? 'Edit failed' : <JobStatusText status={jobStatus} />}
        </OverlayLabel>
      )}
      {isChanged && (
        <OverlayLabel {...(isWide && ICON_BY_KIND.unsaved)}>{UNSAVED_CHANGES_LABEL}</OverlayLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.xs,
    bottom: SPACING.sm,
    alignItems: 'flex-start',
    gap: SPACING.xs,
  },
});
