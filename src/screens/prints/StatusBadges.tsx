import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import type {JobStatus} from '../../text/projectStatus';
import {type ColorName, FIXED_COLORS} from '../../theme/colors';
import type {IconName} from '../../theme/icons';
import {RADIUS, SPACING} from '../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../theme/typography';
import {JobStatusText} from './JobStatusText';

export const UNSAVED_CHANGES_LABEL = 'Unsaved changes';

/** In a narrower tile, "Unsaved changes" fits one line only without its icon. */
const MIN_TILE_WIDTH_FOR_ICONS = 156;

interface BadgeIcon {
  name: IconName;
  color: ColorName;
}

const ICON_BY_KIND: Record<JobStatus['kind'] | 'unsaved', BadgeIcon> = {
  running: {name: 'hourglass-outline', color: 'overlayAccent'},
  failed: {name: 'alert-circle', color: 'overlayError'},
  newResult: {name: 'sparkles', color: 'overlayCreditIcon'},
  unsaved: {name: 'create-outline', color: 'overlayText'},
};

function Badge({icon, children}: PropsWithChildren<{icon: BadgeIcon | null}>): ReactNode {
  return (
    <View style={styles.badge}>
      {icon && <Icon {...icon} size={14} />}
      <AppText
        variant="footnote"
        color="overlayText"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {children}
      </AppText>
    </View>
  );
}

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
        <Badge icon={isWide || !jobStatus.startedAt ? ICON_BY_KIND[jobStatus.kind] : null}>
          {jobStatus.kind === 'failed' ? 'Edit failed' : <JobStatusText status={jobStatus} />}
        </Badge>
      )}
      {isChanged && (
        <Badge icon={isWide ? ICON_BY_KIND.unsaved : null}>{UNSAVED_CHANGES_LABEL}</Badge>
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
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: RADIUS.tile,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
});
