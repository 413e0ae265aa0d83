import {fitRect, type Size} from '../../project/geometry';

// Lengths are fractions of the card's width, so the card is the same on every screen size.
const MAX_COLLAGE_SIZE = {width: 0.9, height: 1.01};
const PHOTO_GAP = 0.035;
const BEFORE_BORDER_WIDTH = 0.014;
const BEFORE_LABEL_HEIGHT = 0.066;
const MIN_LANDSCAPE_RATIO = 1.2;
const PHOTO_BOUNDS = {
  landscape: {before: {width: 0.7, height: 0.3}, after: {width: 0.9, height: 0.62}},
  portrait: {before: {width: 0.32, height: 0.37}, after: {width: 0.76, height: 0.88}},
};

interface ComparisonLayout {
  /** The area with Before in its top left corner and After in its bottom right corner. */
  collageSize: Size;
  beforeSize: Size;
  afterSize: Size;
  beforeBorderWidth: number;
  beforeLabelHeight: number;
}

/** Crops neither photo. Their corners overlap when they exceed `MAX_COLLAGE_SIZE` on both axes. */
export function computeComparisonLayout(
  before: Size,
  after: Size,
  cardWidth: number,
): ComparisonLayout {
  const isLandscape = after.width / after.height >= MIN_LANDSCAPE_RATIO;
  const bounds = isLandscape ? PHOTO_BOUNDS.landscape : PHOTO_BOUNDS.portrait;
  const beforeRect = fitRect(before, bounds.before);
  const afterRect = fitRect(after, bounds.after);
  const totalWidth = beforeRect.width + 2 * BEFORE_BORDER_WIDTH + afterRect.width;
  const totalHeight =
    beforeRect.height + BEFORE_BORDER_WIDTH + BEFORE_LABEL_HEIGHT + afterRect.height;
  const convertToPoints = ({width, height}: Size): Size => ({
    width: width * cardWidth,
    height: height * cardWidth,
  });
  return {
    collageSize: convertToPoints({
      width: Math.min(totalWidth + PHOTO_GAP, MAX_COLLAGE_SIZE.width),
      height: Math.min(totalHeight + PHOTO_GAP, MAX_COLLAGE_SIZE.height),
    }),
    beforeSize: convertToPoints(beforeRect),
    afterSize: convertToPoints(afterRect),
    beforeBorderWidth: BEFORE_BORDER_WIDTH * cardWidth,
    beforeLabelHeight: BEFORE_LABEL_HEIGHT * cardWidth,
  };
}
