import isEqual from 'fast-deep-equal';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {getEditState} from '../../project/editState';
import {appendOp} from '../../project/history';
import {createOp, type LocalEdit} from '../../project/op';
import type {Project} from '../../project/project';
import {getVisibleEdits, type VisibleEdits} from '../../project/visibleEdits';
import {useAppContext} from '../../providers/AppContextProvider';
import type {Scene} from '../../renderer/scene';
import {changeHistory, commitEdit} from '../../workflows/projects/editProject';

/** The part of the visible edits that a gesture changes. */
export type LiveEdits = Pick<Scene, 'filter' | 'adjust' | 'effects' | 'stickers'>;

/** What the Editor's canvas and tools share. */
export interface EditSession {
  project: Project;
  /** The result of the committed ops. */
  edits: VisibleEdits;
  /** `edits` plus the gesture in progress. Gestures write it and the canvas draws it, without React. */
  liveEdits: SharedValue<LiveEdits>;
  selectedStickerId: SharedValue<string | null>;
  /** True while the user holds the photo or the compare button. */
  isComparing: SharedValue<boolean>;
  /** The text in the caption's sheet, which the canvas previews. Null while that sheet is closed. */
  typedCaption: string | null;
  setTypedCaption: (text: string | null) => void;
  /** The y of the open tool sheet's top edge, above which the canvas keeps the picture. */
  sheetTop: number | null;
  setSheetTop: (top: number | null) => void;
  commitEdit: (edit: LocalEdit) => void;
  /** Commits `edit`, in place of `previousEdit` when that is the last op. */
  replaceEdit: (previousEdit: LocalEdit, edit: LocalEdit) => void;
}

export function useEditSession(project: Project): EditSession {
  const context = useAppContext();
  const {id, sourceUri, sourceSize, aiResults, baseState, ops} = project;
  const edits = useMemo(
    () => getVisibleEdits({sourceUri, sourceSize, aiResults}, getEditState({baseState, ops})),
    [sourceUri, sourceSize, aiResults, baseState, ops],
  );
  const {filter, adjust, stickers} = edits;
  const {effects} = edits.frame;
  const liveEdits = useSharedValue<LiveEdits>({filter, adjust, effects, stickers});
  useEffect(
    () => liveEdits.set({filter, adjust, effects, stickers}),
    [liveEdits, filter, adjust, effects, stickers],
  );
  const [typedCaption, setTypedCaption] = useState<string | null>(null);
  const [sheetTop, setSheetTop] = useState<number | null>(null);

  function replaceEdit(previousEdit: LocalEdit, edit: LocalEdit): void {
    changeHistory(context, id, history => {
      const isLastOp = isEqual(history.ops.at(-1)?.params, previousEdit.params);
      const keptOps = isLastOp ? history.ops.slice(0, -1) : history.ops;
      return appendOp({...history, ops: keptOps}, createOp(edit));
    });
  }

  return {
    project,
    edits,
    liveEdits,
    selectedStickerId: useSharedValue<string | null>(null),
    isComparing: useSharedValue(false),
    typedCaption,
    setTypedCaption,
    sheetTop,
    setSheetTop,
    commitEdit: useCallback(edit => commitEdit(context, id, edit), [context, id]),
    replaceEdit,
  };
}
