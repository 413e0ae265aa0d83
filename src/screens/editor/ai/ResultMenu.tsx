import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {IconChip} from '../../../components/Chip';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import type {AiResult} from '../../../project/aiResult';
import type {Project} from '../../../project/project';
import {isShownBySavedVersion, removeResult} from '../../../project/projectResults';
import {useAppContext} from '../../../providers/AppContextProvider';
import {describeTake, getResultName} from '../../../text/aiJobText';
import {formatPixelSize, formatRelativeDate} from '../../../text/formatting';
import {changeProject} from '../../../workflows/projects/editProject';
import {ReportForm} from './ReportForm';

interface ResultMenuProps {
  project: Project;
  result: AiResult;
}

/** The button and the sheets that report or delete a result. */
export function ResultMenu({project, result}: ResultMenuProps): ReactNode {
  const context = useAppContext();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const name = getResultName(result);

  function deleteResult(): void {
    closeSheet();
    changeProject(context, project.id, latest => removeResult(latest, result.path));
  }

  return (
    <>
      <IconChip
        icon="ellipsis-horizontal"
        label={`Actions for ${name}`}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet label="Result actions" isVisible={openSheet === 'menu'} onClose={closeSheet}>
        <View>
          <AppText variant="heading" role="heading">
            {name}
          </AppText>
          <AppText color="textSecondary">
            {[
              describeTake(project.aiResults, result),
              formatRelativeDate(result.createdAt),
              formatPixelSize(result.size),
            ]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        <ListCard>
          <ListRow
            icon="flag-outline"
            title="Report this result"
            hasChevron
            onPress={() => setOpenSheet('report')}
          />
          {isShownBySavedVersion(project, result.path) ? (
            <ListRow
              icon="lock-closed-outline"
              title="Your saved print uses this result"
              detail="To delete it, save another one first."
            />
          ) : (
            <ListRow
              icon="trash-outline"
              title="Delete this result"
              isDestructive
              onPress={() => setOpenSheet('delete')}
            />
          )}
        </ListCard>
      </Sheet>
      <Sheet label="Report this result" isVisible={openSheet === 'report'} onClose={closeSheet}>
        <ReportForm jobId={result.jobId} onSent={closeSheet} />
      </Sheet>
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        icon="trash"
        title="Delete this result?"
        message="This can't be undone, and it doesn't return the credits."
        confirmLabel="Delete result"
        cancelLabel="Keep it"
        onConfirm={deleteResult}
        onClose={closeSheet}
      />
    </>
  );
}
