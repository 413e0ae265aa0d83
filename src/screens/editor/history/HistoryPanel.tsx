import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {useBackButton} from '../../../hooks/useBackButton';
import {seekHistory} from '../../../project/history';
import type {Project} from '../../../project/project';
import {useAppContext} from '../../../providers/AppContextProvider';
import {PAGE_MARGIN, SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';
import {changeHistory} from '../../../workflows/projects/editProject';
import {DockSurface} from '../dock/DockSurface';
import {HistoryList} from './HistoryList';
import {RevertMenu} from './RevertMenu';

interface HistoryPanelProps {
  project: Project;
  onClose: () => void;
}

/** Replaces the dock, so that the photo stays visible while the user steps through its history. */
export function HistoryPanel({project, onClose}: HistoryPanelProps): ReactNode {
  const context = useAppContext();
  const isFocused = useIsFocused();
  useBackButton(onClose, isFocused);

  function seekStep(appliedOpCount: number): void {
    context.services.haptics.playEffect('selection');
    changeHistory(context, project.id, history => seekHistory(history, appliedOpCount));
  }

  return (
    <DockSurface coversOptionsRow>
      <View style={styles.header}>
        <AppText
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          History
        </AppText>
        <RevertMenu project={project} />
        <IconButton icon="close" label="Close history" onPress={onClose} />
      </View>
      <HistoryList history={project} onSeek={seekStep} />
    </DockSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: 14,
    paddingLeft: PAGE_MARGIN,
    paddingRight: SPACING.xs,
  },
  title: {flex: 1},
});
