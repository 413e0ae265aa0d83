/** Each prompt states the one change, then what is easily damaged by it and must stay. */
export const RETOUCH_PROMPTS = {
  enhance: [
    'Improve the technical quality: correct exposure and white balance, recover highlight and shadow detail, and reduce noise and slight blur.',
    'Keep the mood and real textures, with no halos and no invented detail.',
  ],
  sky: [
    'Replace the visible sky with a luminous one with softly lit clouds that suits the time of day and the direction of the light.',
    'Keep the horizon and fine edges such as hair, branches and wires. If no sky is visible, do not add one.',
  ],
  background: [
    'Throw the background out of focus as an 85 mm lens at f/1.8 would, with blur that grows with distance.',
    'Keep the same location, and keep the main subject sharp down to single hairs.',
  ],
  'clean-up': [
    'Remove distractions such as litter, cables, stains and distant passers-by, and fill each gap with what would be behind it.',
    'Keep the main subjects, their companions and everything that they hold or wear.',
  ],
  hair: [
    'Make the hair look freshly styled: tame frizz and flyaways, and add natural shine and volume.',
    'Keep its colour, length, hairline and curl pattern. Leave any head covering in place.',
  ],
  eyes: [
    'Make the eyes look rested: clear redness, soften under-eye shadows, and define the irises and catchlights.',
    'Keep their colour, shape, size and gaze, and keep any glasses.',
  ],
  skin: [
    'Even out the skin: reduce shine, blotches and redness as a careful portrait retoucher would.',
    'Keep pores, freckles, moles and expression lines. Never lighten or darken the complexion.',
  ],
  'face-shape': [
    'Define the jawline and cheekbones very slightly, as a longer lens and a flattering angle would.',
    'Keep the eyes, nose and mouth as they are, and keep lines in the background straight.',
  ],
  'teeth-whitening': [
    'Whiten the visible teeth by about two shades, to a natural ivory that suits the light.',
    'Keep their shape and spacing, and the lips and gums. If no teeth are visible, leave the mouth closed.',
  ],
  makeup: [
    'Apply soft, polished makeup in shades that suit the complexion: groomed brows, mascara, a little blush and a tinted lip.',
    'Keep the shape of every feature and the texture of the skin.',
  ],
  'blemish-removal': [
    'Remove temporary marks from the skin, such as spots, scratches and razor bumps, matching the texture around each.',
    'Keep freckles, moles, scars, birthmarks and tattoos.',
  ],
  'perfect-smile': [
    'Give each main subject a relaxed, warm smile that reaches the cheeks and eyes.',
    'Keep their own lips and teeth recognisable, and keep the angle of the head.',
  ],
  age: [
    'Make the main subject look about twenty-five years older, with plausible lines, skin texture and hair colour.',
    'Keep the bone structure, expression and clothes.',
  ],
  outfit: [
    "Replace the main subject's clothes with a well-tailored, modest outfit in opaque fabric that suits their age, the setting and the light.",
    'Cover at least as much of the body as before. Keep the body shape, hands, hair and any religious garment.',
  ],
};

export const RETOUCH_INSTRUCTION =
  'Retouch this photograph. Make only the one change described below, ' +
  'and match the existing light, colour and grain.';
