import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {BusyOverlay} from '../../../components/BusyOverlay';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {useStartBatch} from '../../../hooks/useStartBatch';
import {useWorkflow} from '../../../hooks/useWorkflow';
import type {Project} from '../../../project/project';
import {type SavePhase, saveProject} from '../../../workflows/projects/saveProject';
import {useSavePresetSheet} from '../../presets/useSavePresetSheet';
import {type PreviewedEdit, UnappliedEditSheet} from '../ai/UnappliedEditSheet';
import {SavedSummary} from './SavedSummary';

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
  const save = useWorkflow(async context => {
    const result = await saveProject(context, project.id, setPhase);
    context.services.haptics.playEffect(result.galleryError ? 'error' : 'success');
    return result;
  });

  return (
    <>
      <Button
        label="Save"
        isCompact
        style={style}
        isDisabled={isDisabled || save.isPending}
        onPress={previewedEdit ? () => setIsAsking(true) : save.mutate}
      />
      {previewedEdit && (
        <UnappliedEditSheet
          {...previewedEdit}
          isVisible={isAsking}
          onSave={save.mutate}
          onClose={() => setIsAsking(false)}
        />
      )}
      {save.isPending && <BusyOverlay label={PHASE_LABELS[phase]} />}
      <Sheet
        label="Saved"
        isVisible={save.isSuccess && !savePresetSheet.isVisible}
        onClose={save.reset}
      >
        {save.data && (
          <SavedSummary
            project={project}
            result={save.data}
            onCompare={() => {
              save.reset();
              navigation.navigate('Comparison', {projectId: project.id});
            }}
            onSavePreset={savePresetSheet.openSheet}
            onStartBatch={() => {
              save.reset();
              startBatch(project.id);
            }}
            onDone={save.reset}
          />
        )}
      </Sheet>
      {savePresetSheet.sheet}
    </>
  );
}
