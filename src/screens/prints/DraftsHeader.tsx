import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PressableScale} from '../../components/PressableScale';
import {formatCount} from '../../text/formatting';

interface DraftsHeaderProps {
  draftCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function DraftsHeader({draftCount, isExpanded, onToggle}: DraftsHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText variant="overline" color="textSecondary" role="heading" style={styles.title}>
        {formatCount(draftCount, 'unsaved edit')}
      </AppText>
      <PressableScale aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        <AppText variant="buttonSmall" color="accent">
          {isExpanded ? 'Show fewer' : 'Show all'}
        </AppText>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', marginBottom: -6, paddingHorizontal: 10},
  title: {flex: 1},
  toggle: {justifyContent: 'center'},
});
