import {type ReactNode, useState} from 'react';
import {AppText} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {RevertSheet} from '../../../components/RevertSheet';
import {Sheet} from '../../../components/Sheet';
import {hasUnsavedChanges, type Project} from '../../../project/project';
import {canRevertToOriginal} from '../../../project/revert';

interface RevertMenuProps {
  project: Project;
}

/** The button and the sheets of the reverts that would change something. */
export function RevertMenu({project}: RevertMenuProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'saved' | 'original' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasSavedOption = hasUnsavedChanges(project);
  const hasOriginalOption = canRevertToOriginal(project);
  return (
    <>
      {(hasSavedOption || hasOriginalOption) && (
        <Chip label="Revert" onPress={() => setOpenSheet('menu')}>
          <Icon name="chevron-down" size={14} />
        </Chip>
      )}
      <Sheet label="Revert" isVisible={openSheet === 'menu'} onClose={closeSheet}>
        <AppText variant="heading" role="heading">
          Revert
        </AppText>
        <ListCard>
          {hasSavedOption && (
            <ListRow
              icon="albums-outline"
              title="Revert to saved"
              detail="The print as you last saved it"
              hasChevron
              onPress={() => setOpenSheet('saved')}
            />
          )}
          {hasOriginalOption && (
            <ListRow
              icon="image-outline"
              title="Revert to original"
              detail="The photo with no edits"
              hasChevron
              onPress={() => setOpenSheet('original')}
            />
          )}
        </ListCard>
      </Sheet>
      {(['saved', 'original'] as const).map(kind => (
        <RevertSheet
          key={kind}
          project={project}
          kind={kind}
          isVisible={openSheet === kind}
          onClose={closeSheet}
        />
      ))}
    </>
  );
}
