/**
 * Each prompt states the one change, then the features that must stay unchanged. A retouch with
 * variants takes its change from VARIANT_PROMPTS.
 */
export const RETOUCH_PROMPTS = {
  enhance: [
    'Improve the technical quality: correct exposure and white balance, recover highlight and shadow detail, and reduce noise and slight blur.',
    'Keep the mood and real textures, with no halos and no invented detail.',
  ],
  sky: [
    'Keep the horizon and fine edges such as hair, branches and wires. If no sky is visible, do not add one.',
  ],
  background: ['Keep the main subject unchanged, and sharp down to single hairs.'],
  'clean-up': ['Keep the main subjects, their companions and everything that they hold or wear.'],
  hair: ['Keep its length, hairline and curl pattern. Leave any head covering in place.'],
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
  makeup: ['Keep the shape of every feature and the texture of the skin.'],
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
    'Cover at least as much of the body as before. Keep the body shape, hands, hair and any religious garment.',
  ],
};

export const RETOUCH_INSTRUCTION =
  'Retouch this photograph. Make only the one change described below, ' +
  'and match the existing light, colour and grain.';
