import type {FrameId} from '../../catalog/frames';
import {BOOTH_STRIP} from './designs/boothStrip';
import {CAMCORDER} from './designs/camcorder';
import {CINEMA_BARS} from './designs/cinemaBars';
import {CONTACT_SHEET} from './designs/contactSheet';
import {DATE_STAMP} from './designs/dateStamp';
import {DECKLE_EDGE} from './designs/deckleEdge';
import {DUST_AND_SCRATCHES} from './designs/dustAndScratches';
import {FILM_BURN} from './designs/filmBurn';
import {FILM_STRIP} from './designs/filmStrip';
import {GALLERY_MAT} from './designs/galleryMat';
import {INSTANT_BLACK, INSTANT_FILM} from './designs/instantFilm';
import {LIGHT_LEAK} from './designs/lightLeak';
import {MEDIUM_FORMAT} from './designs/mediumFormat';
import {POSTAGE_STAMP} from './designs/postageStamp';
import {SLIDE_MOUNT} from './designs/slideMount';
import {SUPER_8} from './designs/super8';
import {TAPED_PRINT} from './designs/tapedPrint';
import {VHS} from './designs/vhs';
import type {FrameDesign} from './FrameDesign';
import {computeOverlayLayout} from './parts/layouts';

export const FRAME_DESIGNS: Record<FrameId | 'none', FrameDesign> = {
  none: {computeLayout: computeOverlayLayout, drawFrame: () => {}},
  'instant-film': INSTANT_FILM,
  'film-strip': FILM_STRIP,
  'booth-strip': BOOTH_STRIP,
  vhs: VHS,
  'instant-black': INSTANT_BLACK,
  'medium-format': MEDIUM_FORMAT,
  'slide-mount': SLIDE_MOUNT,
  'contact-sheet': CONTACT_SHEET,
  'super-8': SUPER_8,
  camcorder: CAMCORDER,
  'date-stamp': DATE_STAMP,
  'light-leak': LIGHT_LEAK,
  'dust-and-scratches': DUST_AND_SCRATCHES,
  'film-burn': FILM_BURN,
  'cinema-bars': CINEMA_BARS,
  'gallery-mat': GALLERY_MAT,
  'deckle-edge': DECKLE_EDGE,
  'postage-stamp': POSTAGE_STAMP,
  'taped-print': TAPED_PRINT,
};
