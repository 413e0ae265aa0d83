import {createFrame, type FrameParams} from '../../src/project/frameParams';
import {describeFrameChange} from '../../src/text/frameText';

const FRAME: FrameParams = {...createFrame('instant-film', 'light-leak'), caption: 'Porto'};

it.each<[string, Partial<FrameParams>]>([
  ['Film Strip', {borderId: 'film-strip'}],
  ['No border', {borderId: 'none'}],
  ['Added VHS', {effects: createFrame('light-leak', 'vhs').effects}],
  ['Removed Light Leak', {effects: []}],
  ['Light Leak at 40', {effects: [{effectId: 'light-leak', amount: 40}]}],
  ['Shuffled marks', {shuffleCount: 1}],
  ['Date in 1998', {date: {mode: '1998'}}],
  ['Date 14 August 2026', {date: {mode: 'picked', day: '2026-08-14'}}],
  ['No date', {date: {mode: 'none'}}],
  ['Caption “Lisbon”', {caption: 'Lisbon'}],
  ['No caption', {caption: ''}],
  ['Super 8, Removed Light Leak', {borderId: 'super-8', effects: []}],
])('names a step "%s"', (expected, change) => {
  expect(describeFrameChange(FRAME, {...FRAME, ...change})).toBe(expected);
});
