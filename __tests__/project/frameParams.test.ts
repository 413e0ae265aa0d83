import {
  createFrame,
  limitCaption,
  normalizeCaption,
  setEffectAmount,
  toggleEffect,
} from '../../src/project/frameParams';

it('keeps effects in catalogue order, whatever the order of the taps', () => {
  const effects = toggleEffect(toggleEffect([], 'vhs'), 'light-leak');

  expect(effects.map(effect => effect.effectId)).toEqual(['light-leak', 'vhs']);
});

it('removes an effect that is toggled again, and keeps the amount of another', () => {
  const effects = setEffectAmount(createFrame('light-leak', 'vhs').effects, 'vhs', 40);

  expect(toggleEffect(effects, 'light-leak')).toEqual([{effectId: 'vhs', amount: 40}]);
});

it.each([
  ['  last day\nin  Lisbon ', 'last day in Lisbon'],
  ['Cafe\u0301', 'Caf\u00E9'],
  ['東京 👩‍👩‍👧', '東京 👩‍👩‍👧'],
  ['   ', ''],
])('normalizes the caption %j', (text, expected) => {
  expect(normalizeCaption(text)).toBe(expected);
});

describe('limitCaption', () => {
  it('keeps 40 joined emoji whole', () => {
    expect(limitCaption('', '👩‍👩‍👧'.repeat(41))).toBe('👩‍👩‍👧'.repeat(40));
  });

  it('ignores a character that is typed inside a full caption', () => {
    const caption = 'a'.repeat(20) + 'b'.repeat(20);

    expect(limitCaption(caption, caption.replace('ab', 'axb'))).toBe(caption);
  });

  it('keeps the text after a paste that exceeds the limit', () => {
    expect(limitCaption('Porto', 'x'.repeat(50) + 'Porto')).toBe('x'.repeat(35) + 'Porto');
  });
});
