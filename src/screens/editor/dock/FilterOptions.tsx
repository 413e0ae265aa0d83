import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {AppText} from '../../../components/AppText';
import {PressableScale} from '../../../components/PressableScale';
import {TAB_ROLE} from '../../../components/tabRole';
import {getDefaultGrain, setGrain} from '../../../project/colorParams';
import type {LocalEdit} from '../../../project/op';
import {useTheme} from '../../../providers/ThemeProvider';
import {RADIUS, SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';
import {SliderPill} from '../SliderPill';
import type {EditSession} from '../useEditSession';

type OptionKey = 'strength' | 'grain';

const OPTION_NAMES: Record<OptionKey, string> = {strength: 'Strength', grain: 'Grain'};

interface OptionTabProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function OptionTab({label, isSelected, onPress}: OptionTabProps): ReactNode {
  const {palette} = useTheme();
  return (
    <PressableScale
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.tabFill, isSelected && {backgroundColor: palette.tileSurface}]}>
        <AppText
          variant="captionStrong"
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

interface FilterOptionsProps {
  session: EditSession;
}

/** One slider for Strength or Grain. Without a filter, only Grain applies. */
export function FilterOptions({session}: FilterOptionsProps): ReactNode {
  const {liveEdits} = session;
  const {filter} = session.edits;
  const [selectedKey, setSelectedKey] = useState<OptionKey>('strength');
  const hasFilter = filter.filterId !== 'none';
  const optionKeys: OptionKey[] = hasFilter ? ['strength', 'grain'] : ['grain'];
  const activeKey = hasFilter ? selectedKey : 'grain';
  const liveValue = useDerivedValue(() => liveEdits.get().filter[activeKey]);

  const previewValue = (value: number): void => {
    'worklet';
    const previous = liveEdits.get();
    const nextFilter = {...previous.filter};
    nextFilter[activeKey] = value;
    liveEdits.set({...previous, filter: nextFilter});
  };

  function createEdit(value: number): LocalEdit {
    const params = activeKey === 'grain' ? setGrain(filter, value) : {...filter, strength: value};
    return {kind: 'filter', params};
  }

  return (
    <SliderPill
      session={session}
      label={OPTION_NAMES[activeKey]}
      defaultValue={activeKey === 'grain' ? getDefaultGrain(filter.filterId) : 100}
      value={filter[activeKey]}
      liveValue={liveValue}
      onPreview={previewValue}
      createEdit={createEdit}
    >
      <View role="tablist" style={styles.tabs}>
        {optionKeys.map(key => (
          <OptionTab
            key={key}
            label={OPTION_NAMES[key]}
            isSelected={key === activeKey}
            onPress={() => setSelectedKey(key)}
          />
        ))}
      </View>
    </SliderPill>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', marginRight: SPACING.xs},
  tab: {justifyContent: 'center'},
  tabFill: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
});
