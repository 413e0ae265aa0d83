import {useStore} from 'zustand';
import {useAppContext} from '../providers/AppContextProvider';
import type {SavedPreset} from '../store/savedPresetStore';

/** Returns "My looks", the newest first. */
export function useSavedPresets(): SavedPreset[] {
  return useStore(useAppContext().stores.savedPresets, state => state.savedPresets);
}
