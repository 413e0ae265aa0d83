import {type EditPreset, isEmptyPreset} from '../project/editPreset';
import {formatCount} from './formatting';

/** Returns the viewfinder's label for the preset, or null for an empty one. */
export function describeLivePreset(preset: EditPreset, isCompact: boolean): string | null {
  if (preset.aestheticId) {
    return isCompact ? 'Approximate' : 'Approximate preview';
  }
  if (isEmptyPreset(preset)) {
    return null;
  }
  return isCompact ? 'Free' : 'Free · applied to your photo';
}

export function describeKeptCaptures(captureCount: number): {title: string; detail: string} {
  return {
    title: `${formatCount(captureCount, 'shot')} kept`,
    detail: 'Your roll is waiting in Prints.',
  };
}
