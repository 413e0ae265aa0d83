import {useLayoutEffect} from 'react';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import type {Crop} from '../../../project/cropParams';

/** The values that the crop gestures write and the canvas draws, without React. */
export interface LiveCrop {
  /** The committed crop plus the gesture in progress. */
  crop: SharedValue<Crop>;
  fineGridOpacity: SharedValue<number>;
}

export function useLiveCrop(committedCrop: Crop): LiveCrop {
  const crop = useSharedValue(committedCrop);
  useLayoutEffect(() => crop.set(committedCrop), [crop, committedCrop]);
  return {crop, fineGridOpacity: useSharedValue(0)};
}
