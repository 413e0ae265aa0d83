import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {ADJUST_NAMES} from '../../../catalog/adjustments';
import {AppText, SINGLE_LINE} from '../../../components/AppText';
import {LiveText} from '../../../components/LiveText';
import {PressableScale} from '../../../components/PressableScale';
import {TAB_ROLE} from '../../../components/tabRole';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import {ADJUST_KEYS, type AdjustKey} from '../../../project/colorParams';
import {useTheme} from '../../../providers/ThemeProvider';
import {formatSignedNumber} from '../../../text/formatting';
import {PAGE_MARGIN, RADIUS} from '../../../theme/layout';
import {Slider} from '../Slider';
import type {EditSession} from '../useEditSession';

interface AdjustChipProps {
  session: EditSession;
  adjustKey: AdjustKey;
  isSelected: boolean;
  onPress: () => void;
}

function AdjustChip({
  session: {edits, liveEdits},
  adjustKey,
  isSelected,
  onPress,
}: AdjustChipProps): ReactNode {
  const {palette} = useTheme();
  const nameVariant = useIsNarrowScreen() ? 'label' : 'footnote';
  const liveText = useDerivedValue(() => formatSignedNumber(liveEdits.get().adjust[adjustKey]));
  const colors = isSelected
    ? {backgroundColor: palette.accentSurface, borderColor: palette.accent}
    : {backgroundColor: palette.tileSurface, borderColor: palette.tileSurface};
  return (
    <PressableScale
      role={TAB_ROLE}
      aria-label={ADJUST_NAMES[adjustKey]}
      aria-valuetext={String(edits.adjust[adjustKey])}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, colors]}
    >
      <LiveText text={liveText} variant="subheading" style={styles.value} />
      <AppText variant={nameVariant} color="textSecondary" {...SINGLE_LINE}>
        {ADJUST_NAMES[adjustKey]}
      </AppText>
    </PressableScale>
  );
}

interface AdjustPanelProps {
  session: EditSession;
}

export function AdjustPanel({session}: AdjustPanelProps): ReactNode {
  const {edits, liveEdits} = session;
  const [selectedKey, setSelectedKey] = useState<AdjustKey>('exposure');
  const liveValue = useDerivedValue(() => liveEdits.get().adjust[selectedKey]);
  const previewValue = (value: number): void => {
    'worklet';
    const previous = liveEdits.get();
    const adjust = {...previous.adjust};
    adjust[selectedKey] = value;
    liveEdits.set({...previous, adjust});
  };

  return (
    <View style={styles.panel}>
      <View role="tablist" style={styles.chips}>
        {ADJUST_KEYS.map(key => (
          <AdjustChip
            key={key}
            session={session}
            adjustKey={key}
            isSelected={key === selectedKey}
            onPress={() => setSelectedKey(key)}
          />
        ))}
      </View>
      <Slider
        session={session}
        label={ADJUST_NAMES[selectedKey]}
        minValue={-100}
        defaultValue={0}
        value={edits.adjust[selectedKey]}
        liveValue={liveValue}
        onPreview={previewValue}
        createEdit={value => ({kind: 'adjust', params: {...edits.adjust, [selectedKey]: value}})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, justifyContent: 'space-evenly', paddingHorizontal: PAGE_MARGIN},
  chips: {height: 54, flexShrink: 1, flexDirection: 'row', gap: 6},
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
  },
  value: {width: '100%'},
});
