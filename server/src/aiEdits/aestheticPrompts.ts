/** Each prompt describes camera, lens, light, stock and texture, in that order. */
export const AESTHETIC_PROMPTS = {
  'y2k-digicam-flash': [
    'Camera: a 3-megapixel pocket digicam from 2003.',
    'Lens: its small 35 mm-equivalent zoom, with deep focus and slight purple fringing.',
    'Light: hard built-in flash that leaves glossy highlights and a crisp shadow behind the subject, while the background falls two stops darker.',
    'Stock: an early CCD sensor with a cool white balance, punchy blues and pinks, and clipped whites.',
    'Texture: in-camera sharpening and faint colour noise in the shadows.',
  ],
  '35mm-golden-hour': [
    'Camera: a manual 35 mm SLR.',
    'Lens: a 50 mm prime at f/2, with gentle falloff and a soft veiling flare.',
    'Light: low sun from one side shortly before sunset, with an amber rim on edges and long, open shadows.',
    'Stock: ISO 400 colour negative film with honey highlights, olive greens and lifted blacks.',
    'Texture: fine organic grain and a red halation around the brightest edges.',
  ],
  'paparazzi-night-out': [
    'Camera: a hand-held press DSLR at night.',
    'Lens: a 35 mm at f/5.6, sharp on the subject.',
    'Light: a powerful direct flash that isolates the subject, with the existing surroundings sinking to near black and distant lights slightly streaked.',
    'Stock: a high-ISO digital sensor with steep contrast, neutral whites and inky blue shadows.',
    'Texture: gritty luminance noise, specular glints and a heavy vignette.',
  ],
  'quiet-luxury': [
    'Camera: a medium-format film camera on a tripod.',
    'Lens: an 80 mm at f/4, with precise detail and a smooth transition out of focus.',
    'Light: broad, diffused daylight as through linen, with soft shadows and no hot spots.',
    'Stock: slightly overexposed ISO 160 portrait film in cream, camel and stone, with low contrast and muted colour.',
    'Texture: a matte finish, barely visible grain and tactile fabric.',
  ],
  'euphoria-neon': [
    'Camera: a 35 mm motion-picture camera.',
    'Lens: a fast 50 mm wide open behind a mist filter.',
    'Light: electric blue from the left and magenta from the right, meeting in violet through a thin haze.',
    'Stock: cross-processed slide film with saturated colour and deep indigo shadows.',
    'Texture: blooming highlights, tiny glitter-like sparkles where the light lands, and fine grain.',
  ],
  'indie-sleaze': [
    'Camera: a scuffed point-and-shoot at a party in 2008.',
    'Lens: a plastic 32 mm with soft, dark corners.',
    'Light: a close, slightly overexposed flash over dim tungsten, with a red light leak on the right.',
    'Stock: expired ISO 800 colour film pushed one stop, with yellowed highlights and green shadows.',
    'Texture: coarse grain, harsh contrast and a few specks of dust.',
  ],
  'dark-academia': [
    'Camera: a 1950s rangefinder.',
    'Lens: an uncoated 50 mm at f/2, with a deep vignette.',
    'Light: one warm, candle-like source from the side, falling off into painterly shadow while faces stay readable.',
    'Stock: underexposed colour negative film in umber, oxblood and forest green, with dim ivory highlights.',
    'Texture: soft grain, matte blacks and a trace of dust in the light.',
  ],
  'hyper-digital': [
    'Camera: a 100-megapixel mirrorless body.',
    'Lens: a clinical 35 mm at f/8, with a slight red and blue split on contrasting edges.',
    'Light: bright, cool LED panels that give surfaces a chrome sheen and make whites glow.',
    'Stock: a high-dynamic-range sensor with icy cyan highlights, ultraviolet shadows and vivid colour.',
    'Texture: no grain, extreme micro-contrast and a glossy finish.',
  ],
  'summer-instant': [
    'Camera: a folding instant camera from the 1970s; show only the picture area, filling the canvas.',
    'Lens: a simple 116 mm at f/8, with dreamy softness toward the corners.',
    'Light: bright, hazy midsummer sun, with a peach flare from the left.',
    'Stock: sun-faded instant film with creamy highlights, coral reds and milky teal shadows.',
    'Texture: soft dye clouds and slightly uneven development.',
  ],
  'movie-still': [
    'Camera: a 35 mm cinema camera.',
    'Lens: a 50 mm anamorphic at T2.3, with shallow focus and oval bokeh.',
    'Light: a soft key from the direction of the existing light, negative fill and a subtle edge light.',
    'Stock: tungsten-balanced ISO 500 motion-picture film, printed with teal shadows, warm highlights and restrained saturation.',
    'Texture: fine grain, gentle halation and a smooth highlight roll-off.',
  ],
};

export const AESTHETIC_INSTRUCTION =
  'Re-render this photograph as if the same moment had been shot as described below. ' +
  'Change only light, colour, optics and texture: add, remove and move nothing, ' +
  'and keep every expression and garment.';
