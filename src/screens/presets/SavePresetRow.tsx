import isEqual from 'fast-deep-equal';
import type {ReactNode} from 'react';
import {ListRow} from '../../components/ListRow';
import {useSavedPresets} from '../../hooks/useSavedPresets';
import {createEditPreset} from '../../project/editPreset';
import {getSavedEdits, type Project} from '../../project/project';

interface SavePresetRowProps {
  project: Project;
  onPress: () => void;
}

/** The Saved sheet's "Save this look", which names the saved preset that equals the project's. */
export function SavePresetRow({project, onPress}: SavePresetRowProps): ReactNode {
  const preset = createEditPreset(getSavedEdits(project));
  const match = useSavedPresets().find(savedPreset => isEqual(savedPreset.preset, preset));
  return (
    <ListRow
      icon={match ? 'checkmark-circle' : 'bookmark'}
      title="Save this look"
      detail={match && `In My looks as “${match.name}”`}
      hasChevron
      onPress={onPress}
    />
  );
}
