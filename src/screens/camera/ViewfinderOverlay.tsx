import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {PressableScale} from '../../components/PressableScale';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import type {EditPreset} from '../../project/editPreset';
import {describeLivePreset} from '../../text/cameraText';
import {formatCount} from '../../text/formatting';
import {FIXED_COLORS} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../theme/typography';
import type {MultiCapture} from './useMultiCapture';

const LABEL_PROPS = {
  variant: 'footnote',
  color: 'overlayText',
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

function ThirdsGrid(): ReactNode {
  return (
    <View testID="viewfinder-grid" style={[StyleSheet.absoluteFill, styles.grid]}>
      <View style={styles.gridColumn} />
      <View style={styles.gridRow} />
    </View>
  );
}

function MultiCaptureSwitch({multiCapture}: {multiCapture: MultiCapture}): ReactNode {
  const {isEnabled, isFull, captures, toggleEnabled} = multiCapture;
  const statusText = isFull ? 'Full' : captures.length;
  useAnnouncement(captures.length > 0 ? formatCount(captures.length, 'shot') : null);
  return (
    <PressableScale
      role="switch"
      aria-label="Roll"
      aria-checked={isEnabled}
      onPress={toggleEnabled}
      style={styles.switch}
    >
      <View style={[styles.pill, isEnabled && styles.enabledPill]}>
        <Icon name="film-outline" size={14} color="overlayText" />
        <AppText {...LABEL_PROPS}>{isEnabled ? `Roll · ${statusText}` : 'Roll'}</AppText>
      </View>
    </PressableScale>
  );
}

interface ViewfinderOverlayProps {
  preset: EditPreset;
  hasGrid: boolean;
  multiCapture: MultiCapture;
}

export function ViewfinderOverlay({
  preset,
  hasGrid,
  multiCapture,
}: ViewfinderOverlayProps): ReactNode {
  const label = describeLivePreset(preset, useIsShortScreen());
  return (
    <>
      {hasGrid && <ThirdsGrid />}
      <View style={styles.row}>
        <View style={styles.labelArea}>
          {label && (
            <View style={styles.pill}>
              <AppText {...LABEL_PROPS} style={styles.label}>
                {label}
              </AppText>
            </View>
          )}
        </View>
        <MultiCaptureSwitch multiCapture={multiCapture} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  gridColumn: {
    position: 'absolute',
    width: '33.33%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: FIXED_COLORS.overlayLine,
  },
  gridRow: {
    position: 'absolute',
    width: '100%',
    height: '33.33%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: FIXED_COLORS.overlayLine,
  },
  row: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  labelArea: {flex: 1, alignItems: 'flex-start', paddingTop: SPACING.sm, pointerEvents: 'none'},
  label: {flexShrink: 1},
  switch: {justifyContent: 'center'},
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: FIXED_COLORS.overlayFill,
  },
  enabledPill: {backgroundColor: FIXED_COLORS.buttonFill},
});
