import type {EffectId} from '../../catalog/frames';
import type {BorderChoice} from '../../project/frameParams';
import {BOOTH_STRIP} from './borders/boothStrip';
import {CINEMA_BARS} from './borders/cinemaBars';
import {CONTACT_SHEET} from './borders/contactSheet';
import {DECKLE_EDGE} from './borders/deckleEdge';
import {FILM_STRIP} from './borders/filmStrip';
import {GALLERY_MAT} from './borders/galleryMat';
import {INSTANT_BLACK, INSTANT_FILM} from './borders/instantFilm';
import {MEDIUM_FORMAT} from './borders/mediumFormat';
import {POSTAGE_STAMP} from './borders/postageStamp';
import {SLIDE_MOUNT} from './borders/slideMount';
import {SUPER_8} from './borders/super8';
import {TAPED_PRINT} from './borders/tapedPrint';
import {CAMCORDER} from './effects/camcorder';
import {DATE_STAMP} from './effects/dateStamp';
import {DUST_AND_SCRATCHES} from './effects/dustAndScratches';
import {FILM_BURN} from './effects/filmBurn';
import {LIGHT_LEAK} from './effects/lightLeak';
import {VHS} from './effects/vhs';
import type {BorderDesign, EffectDesign} from './FrameDesign';

export const BORDER_DESIGNS: Record<BorderChoice, BorderDesign> = {
  none: {
    computeLayout: size => ({size, slots: [{rect: {x: 0, y: 0, ...size}}]}),
    drawBorder: () => {},
  },
  'instant-film': INSTANT_FILM,
  'film-strip': FILM_STRIP,
  'booth-strip': BOOTH_STRIP,
  'instant-black': INSTANT_BLACK,
  'medium-format': MEDIUM_FORMAT,
  'slide-mount': SLIDE_MOUNT,
  'contact-sheet': CONTACT_SHEET,
  'super-8': SUPER_8,
  'cinema-bars': CINEMA_BARS,
  'gallery-mat': GALLERY_MAT,
  'deckle-edge': DECKLE_EDGE,
  'postage-stamp': POSTAGE_STAMP,
  'taped-print': TAPED_PRINT,
};

export const EFFECT_DESIGNS: Record<EffectId, EffectDesign> = {
  'date-stamp': DATE_STAMP,
  'light-leak': LIGHT_LEAK,
  'dust-and-scratches': DUST_AND_SCRATCHES,
  'film-burn': FILM_BURN,
  vhs: VHS,
  camcorder: CAMCORDER,
};
