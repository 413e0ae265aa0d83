import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {EditPreset} from '../../project/editPreset';
import {listPresetParts} from '../../text/presetText';

interface PresetHeadingProps {
  title: string;
  preset: EditPreset;
}

/** A sheet's title above the parts of `preset`. */
export function PresetHeading({title, preset}: PresetHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{listPresetParts(preset).join(' · ')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexShrink: 1, gap: 2},
});
