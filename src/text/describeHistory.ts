import {FILTERS} from '../catalog/filters';
import {STICKER_NAMES} from '../catalog/stickers';
import {type AiResult, findResult} from '../project/aiResult';
import {ADJUST_KEYS, type AdjustParams, type FilterParams} from '../project/colorParams';
import {getEditState} from '../project/editState';
import {type EditHistory, listAllOps} from '../project/history';
import {isAiOp, type Op} from '../project/op';
import {hasMergedOps} from '../project/revert';
import {getVisibleEdits, type VisibleEdits} from '../project/visibleEdits';
import type {IconName} from '../theme/icons';
import {getResultName} from './aiJobText';
import {describeCropOp} from './cropText';
import {formatAdjustment} from './formatting';
import {describeFrameChange} from './frameText';

interface HistoryItem {
  icon: IconName;
  title: string;
}

const ICON_BY_KIND: Record<Op['kind'], IconName> = {
  ai_aesthetic: 'sparkles',
  ai_retouch: 'sparkles',
  filter: 'color-filter',
  adjust: 'options',
  frame: 'film',
  sticker: 'happy',
  crop: 'crop',
};

const STICKER_VERBS = {add: 'Added', transform: 'Moved', remove: 'Removed'};

function describeFilterChange(previous: FilterParams, next: FilterParams): string {
  const {filterId, strength, grain} = next;
  if (filterId === previous.filterId && grain !== previous.grain) {
    return `Grain ${grain}`;
  }
  if (filterId === 'none') {
    return 'No filter';
  }
  return strength === 100 ? FILTERS[filterId].name : `${FILTERS[filterId].name} at ${strength}`;
}

function describeAdjustChange(previous: AdjustParams, next: AdjustParams): string {
  return ADJUST_KEYS.filter(key => next[key] !== previous[key])
    .map(key => formatAdjustment(key, next[key]))
    .join(', ');
}

function describeOp(op: Op, previousEdits: VisibleEdits, result: AiResult | undefined): string {
  switch (op.kind) {
    case 'ai_aesthetic':
    case 'ai_retouch':
      return getResultName(result);
    case 'filter':
      return describeFilterChange(previousEdits.filter, op.params);
    case 'adjust':
      return describeAdjustChange(previousEdits.adjust, op.params);
    case 'frame':
      return describeFrameChange(previousEdits.frame, {...previousEdits.frame, ...op.params});
    case 'sticker':
      return `${STICKER_VERBS[op.params.action]} ${STICKER_NAMES[op.params.stickerId]}`;
    case 'crop':
      return describeCropOp(op.params, previousEdits);
  }
}

/** Returns the starting point and then every op, so an item's index is its count of applied ops. */
export function describeHistory(history: EditHistory): HistoryItem[] {
  const ops = listAllOps(history);
  return [
    hasMergedOps(history)
      ? {icon: 'layers', title: 'Earlier edits'}
      : {icon: 'image', title: 'Starting point'},
    ...ops.map((op, index) => ({
      icon: ICON_BY_KIND[op.kind],
      title: describeOp(
        op,
        getVisibleEdits(history, getEditState({...history, ops: ops.slice(0, index)})),
        findResult(history.aiResults, isAiOp(op) ? op.resultUri : null),
      ),
    })),
  ];
}
