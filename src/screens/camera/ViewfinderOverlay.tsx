import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {OverlayLabel} from '../../components/OverlayLabel';
import {PressableScale} from '../../components/PressableScale';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import type {EditPreset} from '../../project/editPreset';
import {describeLivePreset} from '../../text/cameraText';
import {formatCount} from '../../text/formatting';
import {FIXED_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/layout';
import type {MultiCapture} from './useMultiCapture';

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
      <OverlayLabel icon="film-outline" style={[styles.pill, isEnabled && styles.enabledPill]}>
        {isEnabled ? `Roll · ${statusText}` : 'Roll'}
      </OverlayLabel>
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
          {label && <OverlayLabel style={styles.pill}>{label}</OverlayLabel>}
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
  switch: {justifyContent: 'center'},
  pill: {gap: 6, paddingVertical: 6, paddingHorizontal: SPACING.md},
  enabledPill: {backgroundColor: FIXED_COLORS.buttonFill},
});
