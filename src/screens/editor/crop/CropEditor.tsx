import {useIsFocused} from '@react-navigation/native';
import type {SkImage} from '@shopify/react-native-skia';
import {type ReactNode, useState} from 'react';
import {useBackButton} from '../../../hooks/useBackButton';
import {composeCrops, isSameRegion} from '../../../project/crop';
import {applyCropRatio} from '../../../project/cropEditing';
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
  /** The uncropped base. */
  image: SkImage;
  onExit: (nextTool?: Tool) => void;
}

/** Edits a local copy of the crop. Done, or choosing another tool, commits it as one op. */
export function CropEditor({session, image, onExit}: CropEditorProps): ReactNode {
  const {project, edits} = session;
  const {size: baseSize, sourceRegion} = edits.base;
  const [crop, setCrop] = useState(edits.crop);
  const liveCrop = useLiveCrop(crop);
  const isFocused = useIsFocused();
  useBackButton(onExit, isFocused);

  function commitCrop(nextTool?: Tool): void {
    if (crop.ratio !== edits.crop.ratio || !isSameRegion(crop, edits.crop)) {
      const params = composeCrops(sourceRegion, crop, project.sourceSize);
      session.commitEdit({kind: 'crop', params});
    }
    onExit(nextTool);
  }

  return (
    <>
      <CropHeader title="Crop" onCancel={onExit} onDone={commitCrop} />
      <CropCanvas edits={edits} image={image} crop={crop} liveCrop={liveCrop} onChange={setCrop} />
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
