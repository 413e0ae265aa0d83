import {type ReactNode, useState} from 'react';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/Sheet';
import {seekHistory} from '../../../project/history';
import type {Project} from '../../../project/project';
import {useAppContext} from '../../../providers/AppContextProvider';
import {changeHistory} from '../../../workflows/projects/editProject';
import {HistoryList} from './HistoryList';

interface HistoryButtonProps {
  project: Project;
  isDisabled: boolean;
}

/** Opens the history sheet. */
export function HistoryButton({project, isDisabled}: HistoryButtonProps): ReactNode {
  const context = useAppContext();
  const [isHistoryVisible, setIsHistoryVisible] = useState(false);
  const isEmpty = project.ops.length + project.redo.length === 0;
  return (
    <>
      <IconButton
        icon="time-outline"
        label="History"
        disabled={isDisabled || isEmpty}
        onPress={() => setIsHistoryVisible(true)}
      />
      <Sheet
        label="History"
        isVisible={isHistoryVisible}
        onClose={() => setIsHistoryVisible(false)}
      >
        <HistoryList
          history={project}
          onSeek={appliedOpCount => {
            setIsHistoryVisible(false);
            changeHistory(context, project.id, history => seekHistory(history, appliedOpCount));
          }}
        />
      </Sheet>
    </>
  );
}
