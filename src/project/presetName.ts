import {countGraphemes} from 'unicode-segmenter/grapheme';

export const MAX_PRESET_NAME_LENGTH = 24;
export const MAX_SAVED_PRESET_COUNT = 50;

type PresetNameProblem = 'blank' | 'too_long' | 'duplicate';

/** Why a preset was not saved or renamed. */
export type PresetProblem = PresetNameProblem | 'empty_preset' | 'limit_reached';

/** Trims `input`, collapses its whitespace, and composes its accents. */
export function normalizePresetName(input: string): string {
  return input
    .normalize()
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** `name` is normalized. Names that differ only in case are duplicates. Returns null for a valid name. */
export function findPresetNameProblem(
  name: string,
  otherNames: string[],
): PresetNameProblem | null {
  if (name === '') {
    return 'blank';
  }
  if (countGraphemes(name) > MAX_PRESET_NAME_LENGTH) {
    return 'too_long';
  }
  return otherNames.some(other => other.toLowerCase() === name.toLowerCase()) ? 'duplicate' : null;
}
