import {type ReactNode, useState} from 'react';
import {BusyOverlay} from '../../components/BusyOverlay';
import {Button} from '../../components/Button';
import {FloatingBar, FloatingBarButton} from '../../components/FloatingBar';
import {Icon} from '../../components/Icon';
import {ProjectFailureList} from '../../components/ProjectFailureList';
import {ShareSheet} from '../../components/ShareSheet';
import {Sheet} from '../../components/Sheet';
import {useTabBarLayout} from '../../hooks/useTabBarLayout';
import {useToastOffset} from '../../hooks/useToastOffset';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import {getErrorMessage} from '../../text/errorMessages';
import {formatCount} from '../../text/formatting';
import {formatFailureTitle} from '../../text/shareText';
import type {ColorName} from '../../theme/colors';
import type {IconName} from '../../theme/icons';
import {deleteProjects} from '../../workflows/projects/deleteProject';
import {saveProjectsToGallery} from '../../workflows/projects/writeToGallery';
import {showToast} from '../../workflows/toasts';
import {DeleteSheet} from './DeleteSheet';

const BULK_ACTIONS = {
  save: {
    run: saveProjectsToGallery,
    progressVerb: 'Saving',
    participle: 'saved',
    outcome: 'saved to your gallery',
  },
  delete: {
    run: deleteProjects,
    progressVerb: 'Deleting',
    participle: 'deleted',
    outcome: 'deleted',
  },
};

interface BulkRequest {
  action: (typeof BULK_ACTIONS)[keyof typeof BULK_ACTIONS];
  totalCount: number;
}

interface SelectionBarProps {
  projectIds: string[];
  /** Null ends the selection. */
  onSelect: (projectIds: string[] | null) => void;
}

/** Replaces the tab bar. After a partial failure, only the failed prints stay selected. */
export function SelectionBar({projectIds, onSelect}: SelectionBarProps): ReactNode {
  const {systemSettings} = useAppContext().services;
  useToastOffset(useTabBarLayout().reservedHeight);
  const [openSheet, setOpenSheet] = useState<'share' | 'delete' | null>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const closeSheet = (): void => setOpenSheet(null);
  const bulkMutation = useWorkflow(async (context, {action, totalCount}: BulkRequest) => {
    const failures = await action.run(context, projectIds, setCurrentIndex);
    if (failures.length === 0) {
      showToast(context, {
        tone: 'success',
        title: `${formatCount(totalCount, 'print')} ${action.outcome}`,
      });
    }
    onSelect(failures.length > 0 ? failures.map(failure => failure.projectId) : null);
    return failures;
  });
  const {data: failures = [], variables: request} = bulkMutation;

  function runAction(action: BulkRequest['action']): void {
    closeSheet();
    bulkMutation.mutate({action, totalCount: projectIds.length});
  }

  function renderButton(
    label: string,
    icon: IconName,
    color: ColorName,
    onPress: () => void,
  ): ReactNode {
    return (
      <FloatingBarButton
        label={label}
        color={color}
        disabled={projectIds.length === 0}
        onPress={onPress}
      >
        <Icon name={icon} size={20} color={color} />
      </FloatingBarButton>
    );
  }

  return (
    <>
      <FloatingBar role="toolbar">
        {renderButton('Share', 'share-outline', 'buttonText', () => setOpenSheet('share'))}
        {renderButton('Save', 'download-outline', 'buttonText', () => runAction(BULK_ACTIONS.save))}
        {renderButton('Delete', 'trash-outline', 'overlayError', () => setOpenSheet('delete'))}
      </FloatingBar>
      <ShareSheet projectIds={projectIds} isVisible={openSheet === 'share'} onClose={closeSheet} />
      <DeleteSheet
        projectIds={projectIds}
        noun="print"
        isVisible={openSheet === 'delete'}
        onConfirm={() => runAction(BULK_ACTIONS.delete)}
        onClose={closeSheet}
      />
      {request && bulkMutation.isPending && (
        <BusyOverlay
          label={`${request.action.progressVerb} ${currentIndex + 1} of ${request.totalCount}`}
        />
      )}
      <Sheet label="Result" isVisible={failures.length > 0} onClose={bulkMutation.reset}>
        {request && (
          <>
            <ProjectFailureList
              title={formatFailureTitle(
                failures.length,
                request.totalCount,
                request.action.participle,
              )}
              failures={failures}
            />
            {failures.some(({error}) => getErrorMessage(error).needsSettings) && (
              <Button label="Open settings" onPress={() => systemSettings.openAppSettings()} />
            )}
            <Button label="Retry" variant="secondary" onPress={() => runAction(request.action)} />
            <Button label="Done" variant="text" onPress={bulkMutation.reset} />
          </>
        )}
      </Sheet>
    </>
  );
}
