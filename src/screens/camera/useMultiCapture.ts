import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useOpenBatch} from '../../hooks/useOpenBatch';
import {MAX_BATCH_ITEM_COUNT} from '../../project/batch';
import type {CameraChoice} from '../../project/cameraChoices';
import {useAppContext} from '../../providers/AppContextProvider';
import {describeKeptCaptures} from '../../text/cameraText';
import {showToast} from '../../workflows/toasts';

export interface Capture {
  projectId: string;
  choice: CameraChoice;
}

export interface MultiCapture {
  isEnabled: boolean;
  /** Each is a stored draft. The latest is last. */
  captures: Capture[];
  isFull: boolean;
  toggleEnabled: () => void;
  /** Opens the Editor instead while `isEnabled` is false. */
  addCapture: (capture: Capture) => void;
  /** Opens the captures as a batch, with the preset of the latest one. */
  finishCaptures: () => void;
}

export function useMultiCapture(): MultiCapture {
  const context = useAppContext();
  const navigation = useNavigation();
  const openBatch = useOpenBatch();
  const [isEnabled, setIsEnabled] = useState(false);
  const [captures, setCaptures] = useState<Capture[]>([]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (captures.length > 0) {
          showToast(context, {tone: 'info', ...describeKeptCaptures(captures.length)});
        }
      }),
    [context, navigation, captures.length],
  );

  function addCapture(capture: Capture): void {
    if (isEnabled) {
      setCaptures(previous => [...previous, capture]);
    } else {
      navigation.navigate('Editor', {projectId: capture.projectId});
    }
  }

  function finishCaptures(): void {
    const latest = captures.at(-1);
    if (latest) {
      const {preset, name} = latest.choice;
      const draftIds = captures.map(capture => capture.projectId);
      openBatch({source: {preset, name, sourceProjectId: null}, draftIds});
      setCaptures([]);
    }
  }

  return {
    isEnabled,
    captures,
    isFull: isEnabled && captures.length >= MAX_BATCH_ITEM_COUNT,
    toggleEnabled: () => setIsEnabled(!isEnabled),
    addCapture,
    finishCaptures,
  };
}
