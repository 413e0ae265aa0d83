import {type ReactNode, useState} from 'react';
import {Sheet} from '../../components/Sheet';
import {createEditPreset, type EditPreset} from '../../project/editPreset';
import type {PresetProblem} from '../../project/presetName';
import {getSavedEdits, type Project} from '../../project/project';
import {useAppContext} from '../../providers/AppContextProvider';
import {PRESET_PROBLEM_MESSAGES} from '../../text/presetText';
import {findSaveProblem, savePreset} from '../../workflows/presets/savedPresets';
import {showToast} from '../../workflows/toasts';
import {PresetHeading} from './PresetHeading';
import {PresetNameForm} from './PresetNameForm';

interface SavePresetSheet {
  /** Shows the sheet, or a toast when no name could make the preset savable. */
  openSheet: () => void;
  isVisible: boolean;
  sheet: ReactNode;
}

/** "Save this look" for the saved version of `project`, which is undefined while it loads. */
export function useSavePresetSheet(
  project: Project | undefined,
  onSaved?: () => void,
): SavePresetSheet {
  const context = useAppContext();
  const [preset, setPreset] = useState<EditPreset | null>(null);
  const closeSheet = (): void => setPreset(null);

  function openSheet(): void {
    if (project) {
      const projectPreset = createEditPreset(getSavedEdits(project));
      const problem = findSaveProblem(context, projectPreset);
      if (problem) {
        showToast(context, {tone: 'info', ...PRESET_PROBLEM_MESSAGES[problem]});
      } else {
        setPreset(projectPreset);
      }
    }
  }

  async function storeName(projectId: string, name: string): Promise<PresetProblem | null> {
    const problem = await savePreset(context, projectId, name);
    if (!problem) {
      onSaved?.();
    }
    return problem;
  }

  const sheet = (
    <Sheet label="Save this look" isVisible={preset !== null} onClose={closeSheet}>
      {project && preset && (
        <>
          <PresetHeading title="Save this look" preset={preset} />
          <PresetNameForm
            submitLabel="Save look"
            storeName={name => storeName(project.id, name)}
            onClose={closeSheet}
          />
        </>
      )}
    </Sheet>
  );
  return {openSheet, isVisible: preset !== null, sheet};
}
