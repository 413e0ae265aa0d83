import goldenHourLut from '../assets/luts/35mm-golden-hour.png';
import darkAcademiaLut from '../assets/luts/dark-academia.png';
import euphoriaNeonLut from '../assets/luts/euphoria-neon.png';
import hyperDigitalLut from '../assets/luts/hyper-digital.png';
import indieSleazeLut from '../assets/luts/indie-sleaze.png';
import movieStillLut from '../assets/luts/movie-still.png';
import paparazziLut from '../assets/luts/paparazzi-night-out.png';
import quietLuxuryLut from '../assets/luts/quiet-luxury.png';
import summerInstantLut from '../assets/luts/summer-instant.png';
import digicamLut from '../assets/luts/y2k-digicam-flash.png';
import goldenHourPreview from '../assets/previews/35mm-golden-hour.jpg';
import darkAcademiaPreview from '../assets/previews/dark-academia.jpg';
import euphoriaNeonPreview from '../assets/previews/euphoria-neon.jpg';
import hyperDigitalPreview from '../assets/previews/hyper-digital.jpg';
import indieSleazePreview from '../assets/previews/indie-sleaze.jpg';
import movieStillPreview from '../assets/previews/movie-still.jpg';
import paparazziPreview from '../assets/previews/paparazzi-night-out.jpg';
import quietLuxuryPreview from '../assets/previews/quiet-luxury.jpg';
import summerInstantPreview from '../assets/previews/summer-instant.jpg';
import digicamPreview from '../assets/previews/y2k-digicam-flash.jpg';
import type {AestheticId} from './aiEditIds';

interface Aesthetic {
  name: string;
  mood: string;
  previewAsset: number;
  cameraLut: number;
}

export const AESTHETIC_COST = 2;

export const AESTHETICS: Record<AestheticId, Aesthetic> = {
  'y2k-digicam-flash': {
    name: 'Y2K Digicam Flash',
    mood: 'Hard flash, 2003 energy',
    previewAsset: digicamPreview,
    cameraLut: digicamLut,
  },
  '35mm-golden-hour': {
    name: '35mm Golden Hour',
    mood: 'Warm grain, low sun',
    previewAsset: goldenHourPreview,
    cameraLut: goldenHourLut,
  },
  'paparazzi-night-out': {
    name: 'Paparazzi Night Out',
    mood: 'Caught leaving the party',
    previewAsset: paparazziPreview,
    cameraLut: paparazziLut,
  },
  'quiet-luxury': {
    name: 'Quiet Luxury',
    mood: 'Cream, calm, expensive',
    previewAsset: quietLuxuryPreview,
    cameraLut: quietLuxuryLut,
  },
  'euphoria-neon': {
    name: 'Euphoria Neon',
    mood: 'Violet light and glitter',
    previewAsset: euphoriaNeonPreview,
    cameraLut: euphoriaNeonLut,
  },
  'indie-sleaze': {
    name: 'Indie Sleaze',
    mood: 'Messy, loud, 3 a.m.',
    previewAsset: indieSleazePreview,
    cameraLut: indieSleazeLut,
  },
  'dark-academia': {
    name: 'Dark Academia',
    mood: 'Candlelight, old books',
    previewAsset: darkAcademiaPreview,
    cameraLut: darkAcademiaLut,
  },
  'hyper-digital': {
    name: 'Hyper-Digital',
    mood: 'Chrome, glow, too sharp',
    previewAsset: hyperDigitalPreview,
    cameraLut: hyperDigitalLut,
  },
  'summer-instant': {
    name: 'Summer Instant',
    mood: 'Sun-faded, white border',
    previewAsset: summerInstantPreview,
    cameraLut: summerInstantLut,
  },
  'movie-still': {
    name: 'Movie Still',
    mood: 'One frame of a story',
    previewAsset: movieStillPreview,
    cameraLut: movieStillLut,
  },
};
