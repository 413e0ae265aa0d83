/** The change that each variant of a retouch makes. The first variant of each is its default. */
export const VARIANT_PROMPTS = {
  sky: {
    'soft-clouds':
      'Replace the visible sky with a luminous one with softly lit clouds that suits the time of day and the direction of the light.',
    sunset:
      'Replace the visible sky with a sunset of amber and rose clouds, and let its warm light fall faintly on the scene.',
    stormy:
      'Replace the visible sky with heavy slate-grey storm clouds, and cool the light on the scene to match.',
    starry:
      'Replace the visible sky with a deep blue night sky full of fine stars, and dim the scene to dusk while faces stay readable.',
  },
  background: {
    blur: 'Throw the background out of focus as an 85 mm lens at f/1.8 would, with blur that grows with distance, in the same location.',
    studio:
      'Replace the background with a seamless warm-grey studio backdrop, with a soft falloff and a natural contact shadow.',
    'city-night':
      'Replace the background with a city street at night, its lights out of focus, and add a faint matching rim light to the subject.',
    beach:
      'Replace the background with a quiet, sunlit beach and a level sea horizon, slightly out of focus and in matching perspective.',
  },
  'clean-up': {
    everything:
      'Remove distractions such as litter, cables, stains and distant passers-by, and fill each gap with what would be behind it.',
    people:
      'Remove only the passers-by and bystanders, with their shadows and reflections, and fill each gap with what would be behind it.',
    wires:
      'Remove only the overhead wires, cables and their poles, and fill each gap with what would be behind it.',
    'signs-and-litter':
      'Remove only the signs, posters, bins and litter, and fill each gap with what would be behind it.',
  },
  hair: {
    polish:
      'Make the hair look freshly styled: tame frizz and flyaways, and add natural shine, in its own colour.',
    volume:
      'Give the hair more volume: lift it at the roots and make it fuller through the lengths, in its own colour.',
    blonde:
      'Colour the hair a natural honey blonde, with slightly darker roots and fine highlights.',
    copper:
      'Colour the hair a rich, natural copper red, with lighter strands where the light lands.',
    'jet-black':
      'Colour the hair a glossy jet black, with cool highlights that keep its strands visible.',
  },
  makeup: {
    natural:
      'Apply soft, polished makeup in shades that suit the complexion: groomed brows, mascara, a little blush and a tinted lip.',
    glam: 'Apply evening makeup in shades that suit the complexion: a smoky eye, winged liner, full lashes, highlighter and a deep red lip.',
    nineties:
      'Apply 1990s makeup in shades that suit the complexion: matte skin, taupe eyeshadow, smudged liner and a lined brown lip.',
  },
  outfit: {
    tailored:
      "Replace the main subject's clothes with a well-tailored, modest outfit in opaque fabric that suits their age, the setting and the light.",
    evening:
      "Replace the main subject's clothes with modest formal evening wear in dark, opaque satin or wool that suits their age.",
    denim:
      "Replace the main subject's clothes with a mid-blue denim jacket over an opaque white T-shirt, and jeans where the legs are visible.",
    leather:
      "Replace the main subject's clothes with a black leather jacket over an opaque crew-neck top, and dark trousers where the legs are visible.",
  },
};

type VariantPrompts = typeof VARIANT_PROMPTS;

export type VariantId = {
  [Id in keyof VariantPrompts]: keyof VariantPrompts[Id];
}[keyof VariantPrompts];
