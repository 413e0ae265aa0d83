import {fitRect, type Rect, type Size} from '../../project/geometry';

/** Lengths are in card units, so the card is the same on every phone. */
export const CARD_WIDTH = 360;
export const BEFORE_BORDER = 5;
export const LABEL_HEIGHT = 22;

const SIDE_MARGIN = 18;
const CONTENT_WIDTH = CARD_WIDTH - 2 * SIDE_MARGIN;
const CONTENT_TOP = 30;
const PERFORATION_ROW_HEIGHT = 18;
const GAP = 14;
const MIN_STACKED_RATIO = 0.9;
const STACKED_BOUNDS = {
  before: {width: 190, height: 76},
  after: {width: CONTENT_WIDTH, height: 280},
};
const BESIDE_AFTER_BOUNDS = {width: 224, height: 470};
const BRAND_HEIGHT = 64;

export interface ComparisonLayout {
  cardSize: Size;
  /** Includes the paper border and the label. */
  beforeRect: Rect;
  afterRect: Rect;
  /** The free area, in which the logo is centred. */
  brandRect: Rect;
}
type ContentLayout = Omit<ComparisonLayout, 'cardSize'>;

function computeBeforeSize(before: Size, photoBounds: Size): Size {
  const {width, height} = fitRect(before, photoBounds);
  return {width: width + 2 * BEFORE_BORDER, height: height + BEFORE_BORDER + LABEL_HEIGHT};
}

function computeStackedLayout(before: Size, after: Size): ContentLayout {
  const beforeSize = computeBeforeSize(before, STACKED_BOUNDS.before);
  const {x, width, height} = fitRect(after, STACKED_BOUNDS.after);
  const left = SIDE_MARGIN + x;
  return {
    beforeRect: {x: left, y: CONTENT_TOP, ...beforeSize},
    afterRect: {x: left, y: CONTENT_TOP + beforeSize.height + GAP, width, height},
    brandRect: {
      x: left + beforeSize.width,
      y: CONTENT_TOP,
      width: width - beforeSize.width,
      height: beforeSize.height,
    },
  };
}

function computeBesideLayout(before: Size, after: Size): ContentLayout {
  const {width, height} = fitRect(after, BESIDE_AFTER_BOUNDS);
  const columnWidth = CONTENT_WIDTH - GAP - width;
  const beforeSize = computeBeforeSize(before, {
    width: columnWidth - 2 * BEFORE_BORDER,
    height: height - BRAND_HEIGHT - BEFORE_BORDER - LABEL_HEIGHT,
  });
  const beforeX = SIDE_MARGIN + (columnWidth - beforeSize.width) / 2;
  const beforeY = CONTENT_TOP + (height - BRAND_HEIGHT - beforeSize.height) / 2;
  const brandY = CONTENT_TOP + height - BRAND_HEIGHT;
  return {
    beforeRect: {x: beforeX, y: beforeY, ...beforeSize},
    afterRect: {x: CARD_WIDTH - SIDE_MARGIN - width, y: CONTENT_TOP, width, height},
    brandRect: {x: SIDE_MARGIN, y: brandY, width: columnWidth, height: BRAND_HEIGHT},
  };
}

/** Puts Before above a wide After, or beside a tall one. It crops and covers neither. */
export function computeComparisonLayout(before: Size, after: Size): ComparisonLayout {
  const isWide = after.width / after.height >= MIN_STACKED_RATIO;
  const content = isWide ? computeStackedLayout(before, after) : computeBesideLayout(before, after);
  const {y, height} = content.afterRect;
  const cardHeight = Math.round(y + height + LABEL_HEIGHT + PERFORATION_ROW_HEIGHT);
  return {...content, cardSize: {width: CARD_WIDTH, height: cardHeight}};
}
