import {expect} from 'vitest';
import {EDIT_IDS, getAiEdit} from '../../src/aiEdits/catalog.js';
import {applyColorGrade} from '../fakes/applyColorGrade.js';
import {COLOR_GRADES} from '../fakes/colorGrades.js';
import {it} from '../support/fixtures.js';
import {SMALL_JPEG} from '../support/images.js';

const AESTHETIC_IDS = [
  'y2k-digicam-flash',
  '35mm-golden-hour',
  'paparazzi-night-out',
  'quiet-luxury',
  'euphoria-neon',
  'indie-sleaze',
  'dark-academia',
  'hyper-digital',
  'summer-instant',
  'movie-still',
] as const;
const RETOUCH_IDS = [
  'enhance',
  'sky',
  'background',
  'clean-up',
  'hair',
  'eyes',
  'skin',
  'face-shape',
  'teeth-whitening',
  'makeup',
  'blemish-removal',
  'perfect-smile',
  'age',
  'outfit',
];

it('lists the edits in dock order with their costs and without their prompts', async ({server}) => {
  const client = await server.createClient();

  expect((await client.sendRequest('GET', '/ai/edits')).body).toEqual({
    processorName: 'the development stand-in',
    edits: [
      ...AESTHETIC_IDS.map(id => ({id, kind: 'aesthetic', cost: 2})),
      ...RETOUCH_IDS.map(id => ({id, kind: 'retouch', cost: 1})),
    ],
  });
});

it('describes camera, lens, light, stock and texture in every aesthetic prompt', () => {
  for (const id of AESTHETIC_IDS) {
    expect(getAiEdit(id).prompt).toMatch(/Camera: .+ Lens: .+ Light: .+ Stock: .+ Texture: /);
  }
});

it('asks to keep identity, skin tone and composition in every prompt', () => {
  for (const id of EDIT_IDS) {
    expect(getAiEdit(id).prompt).toMatch(/identity.+skin tone.+composition/);
  }
});

it.for(['age', 'outfit'] as const)('keeps the subject clothed and adult in the %s prompt', id => {
  expect(getAiEdit(id).prompt).toMatch(/fully clothed.+never make an adult look like a child/);
});

it('gives every edit a different result in the fake model', async () => {
  const results = await Promise.all(
    EDIT_IDS.map(id => applyColorGrade(SMALL_JPEG, COLOR_GRADES[id])),
  );

  expect(new Set(results.map(result => result.toString('base64'))).size).toBe(24);
});
