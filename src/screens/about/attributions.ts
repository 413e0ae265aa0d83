import type {AestheticId} from '../../catalog/aiEditIds';

export interface Attribution {
  author: string;
  license: string;
}

export const PREVIEW_ATTRIBUTIONS: Record<AestheticId, Attribution> = {
  'y2k-digicam-flash': {author: 'Brooke Cagle', license: 'Unsplash License'},
  '35mm-golden-hour': {author: 'Matthew Landers', license: 'CC0'},
  'paparazzi-night-out': {author: 'Yan Krukau', license: 'Pexels License'},
  'quiet-luxury': {author: 'WordPress Twenty Twenty-Four', license: 'CC0'},
  'euphoria-neon': {author: 'Yan Krukau', license: 'Pexels License'},
  'indie-sleaze': {author: 'Ketut Subiyanto', license: 'Pexels License'},
  'dark-academia': {author: 'Dan Dimmock', license: 'Unsplash License'},
  'hyper-digital': {author: 'Tony Webster', license: 'CC0'},
  'summer-instant': {author: 'WordPress Twenty Fourteen', license: 'CC0'},
  'movie-still': {author: 'Luca Zanon', license: 'CC0'},
};

const OPEN_FONT_LICENSE = 'SIL OFL 1.1';

export const FONT_ATTRIBUTIONS: Record<string, Attribution> = {
  'Space Grotesk': {author: 'The Space Grotesk Project Authors', license: OPEN_FONT_LICENSE},
  Inter: {author: 'The Inter Project Authors', license: OPEN_FONT_LICENSE},
  Caveat: {author: 'The Caveat Project Authors', license: OPEN_FONT_LICENSE},
  VT323: {author: 'The VT323 Project Authors', license: OPEN_FONT_LICENSE},
  'DSEG7 Classic': {author: 'keshikan', license: OPEN_FONT_LICENSE},
  Ionicons: {author: 'Ionic', license: 'MIT License'},
};
