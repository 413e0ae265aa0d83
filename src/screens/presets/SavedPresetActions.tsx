import {type ReactNode, useState} from 'react';
import {ListCard} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import type {SavedPreset} from '../../store/savedPresetStore';
import {deleteSavedPreset, renameSavedPreset} from '../../workflows/presets/savedPresets';
import {PresetHeading} from './PresetHeading';
import {PresetNameForm} from './PresetNameForm';

interface SavedPresetActionsProps {
  savedPreset: SavedPreset;
}

/** A button that opens Rename and Delete. */
export function SavedPresetActions({savedPreset}: SavedPresetActionsProps): ReactNode {
  const {id, name, preset} = savedPreset;
  const context = useAppContext();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const deleteMutation = useWorkflow(deleteSavedPreset);
  const closeSheet = (): void => setVisibleSheet(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for the look ${name}`}
        iconSize={18}
        color="textSecondary"
        onPress={() => setVisibleSheet('menu')}
      />
      <Sheet label="Actions" isVisible={visibleSheet === 'menu'} onClose={closeSheet}>
        <PresetHeading title={name} preset={preset} />
        <ListCard>
          <ListRow icon="pencil-outline" title="Rename" onPress={() => setVisibleSheet('rename')} />
          <ListRow
            icon="trash-outline"
            title="Delete"
            isDestructive
            onPress={() => setVisibleSheet('delete')}
          />
        </ListCard>
      </Sheet>
      <Sheet label="Rename this look" isVisible={visibleSheet === 'rename'} onClose={closeSheet}>
        <PresetHeading title="Rename this look" preset={preset} />
        <PresetNameForm
          initialName={name}
          submitLabel="Save name"
          storeName={newName => renameSavedPreset(context, id, newName)}
          onClose={closeSheet}
        />
      </Sheet>
      <ConfirmSheet
        isVisible={visibleSheet === 'delete'}
        icon="trash"
        title={`Delete “${name}”?`}
        message="This can't be undone. The prints you made with it stay as they are."
        confirmLabel="Delete look"
        cancelLabel="Keep it"
        onConfirm={() => {
          closeSheet();
          deleteMutation.mutate(savedPreset);
        }}
        onClose={closeSheet}
      />
    </>
  );
}
