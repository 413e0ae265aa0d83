import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AdSlot} from '../../components/AdSlot';
import {AppText} from '../../components/AppText';
import {formatCount} from '../../components/formatting';
import {Screen} from '../../components/Screen';
import {useAppContext} from '../../providers/AppContextProvider';
import {PAGE_MARGIN, SIZE, SPACING} from '../../theme/layout';
import {EmptyState} from './EmptyState';
import {ProjectActions} from './ProjectActions';
import {ProjectList} from './ProjectList';

export function PrintsScreen(): ReactNode {
  const {projects} = useAppContext().stores;
  const savedIds = useStore(projects.index, index => index.savedIds);
  const draftIds = useStore(projects.index, index => index.draftIds);
  const [actions, setActions] = useState<{projectId: string; isVisible: boolean} | null>(null);

  return (
    <Screen>
      <View style={styles.header}>
        <AppText variant="title" role="heading">
          Prints
        </AppText>
        {savedIds.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {formatCount(savedIds.length, 'print')}
          </AppText>
        )}
      </View>
      {savedIds.length + draftIds.length === 0 ? (
        <EmptyState />
      ) : (
        <ProjectList
          draftIds={draftIds}
          savedIds={savedIds}
          onShowActions={projectId => setActions({projectId, isVisible: true})}
        />
      )}
      <AdSlot />
      {actions && (
        <ProjectActions {...actions} onClose={() => setActions({...actions, isVisible: false})} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN,
  },
});
