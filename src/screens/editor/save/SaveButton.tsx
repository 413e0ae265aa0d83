import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {BusyOverlay} from '../../../components/BusyOverlay';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {useStartBatch} from '../../../hooks/useStartBatch';
import type {Project} from '../../../project/project';
import type {SavePhase} from '../../../workflows/projects/saveProject';
import {useSavePresetSheet} from '../../presets/useSavePresetSheet';
import {type PreviewedEdit, UnappliedEditSheet} from '../ai/UnappliedEditSheet';
import {SavedSummary} from './SavedSummary';
import {useSaveMutation} from './useSaveMutation';

const PHASE_LABELS: Record<SavePhase, string> = {
  rendering: 'Saving at full size',
  writing: 'Adding to your gallery',
};

interface SaveButtonProps {
  project: Project;
  isDisabled: boolean;
  previewedEdit?: PreviewedEdit;
  style?: StyleProp<ViewStyle>;
}

/** Saves the project, shows the progress, and then opens the Saved sheet. */
export function SaveButton({
  project,
  isDisabled,
  previewedEdit,
  style,
}: SaveButtonProps): ReactNode {
  const navigation = useNavigation();
  const startBatch = useStartBatch();
  const savePresetSheet = useSavePresetSheet(project);
  const [isAsking, setIsAsking] = useState(false);
  const [phase, setPhase] = useState<SavePhase>('rendering');
  const saveMutation = useSaveMutation(project.id, setPhase);

  return (
    <>
      <Button
        label="Save"
        isCompact
        style={style}
        isDisabled={isDisabled || saveMutation.isPending}
        onPress={previewedEdit ? () => setIsAsking(true) : saveMutation.mutate}
      />
      {previewedEdit && (
        <UnappliedEditSheet
          {...previewedEdit}
          isVisible={isAsking}
          onSave={saveMutation.mutate}
          onClose={() => setIsAsking(false)}
        />
      )}
      {saveMutation.isPending && <BusyOverlay label={PHASE_LABELS[phase]} />}
      <Sheet
        label="Saved"
        isVisible={saveMutation.isSuccess && !savePresetSheet.isVisible}
        onClose={saveMutation.reset}
      >
        {saveMutation.data && (
          <SavedSummary
            project={project}
            result={saveMutation.data}
            onCompare={() => {
              saveMutation.reset();
              navigation.navigate('Comparison', {projectId: project.id});
            }}
            onSavePreset={savePresetSheet.openSheet}
            onStartBatch={() => {
              saveMutation.reset();
              startBatch(project.id);
            }}
            onDone={saveMutation.reset}
          />
        )}
      </Sheet>
      {savePresetSheet.sheet}
    </>
  );
}
