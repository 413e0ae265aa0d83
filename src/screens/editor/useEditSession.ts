import {useCallback, useEffect, useMemo} from 'react';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {computeEditState, type EditState} from '../../project/editState';
import type {LocalEdit} from '../../project/op';
import type {Project} from '../../project/project';
import {useAppContext} from '../../providers/AppContextProvider';
import {commitEdit} from '../../workflows/projects/editProject';

/** The part of the edit state that a gesture changes. */
export type LiveEdits = Pick<EditState, 'filter' | 'adjust' | 'stickers'>;

/** What the Editor's canvas and tools share. */
export interface EditSession {
  project: Project;
  /** The result of the committed ops. */
  state: EditState;
  /** `state` plus the gesture in progress. Gestures write it and the canvas draws it, without React. */
  liveEdits: SharedValue<LiveEdits>;
  selectedStickerId: SharedValue<string | null>;
  commitEdit: (edit: LocalEdit) => void;
}

export function useEditSession(project: Project): EditSession {
  const context = useAppContext();
  const {id, baseState, ops} = project;
  const state = useMemo(() => computeEditState(baseState, ops), [baseState, ops]);
  const {filter, adjust, stickers} = state;
  const liveEdits = useSharedValue<LiveEdits>({filter, adjust, stickers});
  useEffect(() => liveEdits.set({filter, adjust, stickers}), [liveEdits, filter, adjust, stickers]);

  return {
    project,
    state,
    liveEdits,
    selectedStickerId: useSharedValue<string | null>(null),
    commitEdit: useCallback(edit => commitEdit(context, id, edit), [context, id]),
  };
}
