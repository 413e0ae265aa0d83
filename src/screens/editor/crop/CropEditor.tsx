import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useBackButton} from '../../../hooks/useBackButton';
import {findResult} from '../../../project/aiResult';
import {composeCrops, containsCrop, isSameRegion} from '../../../project/crop';
import {applyCropRatio} from '../../../project/cropEditing';
import type {Crop} from '../../../project/cropParams';
import {getBaseResult, selectResult} from '../../../project/projectResults';
import {useAppContext} from '../../../providers/AppContextProvider';
import type {Scene} from '../../../renderer/scene';
import {changeProject} from '../../../workflows/projects/editProject';
import {showLateResultToast} from '../ai/useNewResults';
import {Dock} from '../dock/Dock';
import type {Tool} from '../dock/tools';
import type {EditSession} from '../useEditSession';
import {CropCanvas} from './CropCanvas';
import {CropControls} from './CropControls';
import {CropHeader} from './CropHeader';
import {RatioPanel} from './RatioPanel';
import {useLiveCrop} from './useLiveCrop';

interface CropEditorProps {
  session: EditSession;
  /** Stays on the canvas until Crop closes, also when a late result replaces its base. */
  initialScene: Scene;
  onExit: (nextTool?: Tool) => void;
}

/** Edits a local copy of the crop. Done, or choosing another tool, commits it as one op. */
export function CropEditor({session, initialScene, onExit}: CropEditorProps): ReactNode {
  const context = useAppContext();
  const {project} = session;
  const [scene] = useState(initialScene);
  const {size: baseSize, sourceRegion} = scene.base;
  const [crop, setCrop] = useState(scene.crop);
  const liveCrop = useLiveCrop(crop);
  const isFocused = useIsFocused();
  useBackButton(onExit, isFocused);

  /** Restores the base of `scene` when a late result that replaced it lacks part of `sourceCrop`. */
  function ensureBaseCovers(sourceCrop: Crop): void {
    const lateResult = project.baseUri === scene.base.path ? undefined : getBaseResult(project);
    if (lateResult && !containsCrop(lateResult.sourceRegion, sourceCrop, project.sourceSize)) {
      const croppedResult = findResult(project.aiResults, scene.base.path);
      changeProject(context, project.id, latest => selectResult(latest, croppedResult));
      showLateResultToast(context, lateResult);
    }
  }

  function commitCrop(nextTool?: Tool): void {
    if (crop.ratio !== scene.crop.ratio || !isSameRegion(crop, scene.crop)) {
      const params = composeCrops(sourceRegion, crop, project.sourceSize);
      ensureBaseCovers(params);
      session.commitEdit({kind: 'crop', params});
    }
    onExit(nextTool);
  }

  return (
    <>
      <CropHeader title="Crop" onCancel={onExit} onDone={commitCrop} />
      <CropCanvas
        edits={scene}
        image={scene.image}
        crop={crop}
        liveCrop={liveCrop}
        onChange={setCrop}
      />
      <CropControls crop={crop} imageSize={baseSize} liveCrop={liveCrop} onChange={setCrop} />
      <Dock tool="crop" onSelectTool={commitCrop}>
        <RatioPanel
          selectedRatio={crop.ratio}
          onSelect={ratio => setCrop(applyCropRatio(crop, ratio, baseSize))}
        />
      </Dock>
    </>
  );
}
