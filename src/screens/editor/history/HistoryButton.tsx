import {type ReactNode, useState} from 'react';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/Sheet';
import {seekHistory} from '../../../project/history';
import type {Project} from '../../../project/project';
import {useAppContext} from '../../../providers/AppContextProvider';
import {changeHistory} from '../../../workflows/projects/editProject';
import {HistoryList} from './HistoryList';
import {ReportForm} from './ReportForm';

interface HistoryButtonProps {
  project: Project;
  isDisabled: boolean;
}

/** Opens the history sheet, and from it the sheet that reports an AI result. */
export function HistoryButton({project, isDisabled}: HistoryButtonProps): ReactNode {
  const context = useAppContext();
  const [isHistoryVisible, setIsHistoryVisible] = useState(false);
  const [reportedJobId, setReportedJobId] = useState<string | null>(null);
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
          onReport={jobId => {
            setIsHistoryVisible(false);
            setReportedJobId(jobId);
          }}
        />
      </Sheet>
      <Sheet
        label="Report this result"
        isVisible={reportedJobId !== null}
        onClose={() => setReportedJobId(null)}
      >
        {reportedJobId && (
          <ReportForm jobId={reportedJobId} onSent={() => setReportedJobId(null)} />
        )}
      </Sheet>
    </>
  );
}
