import {expect} from 'vitest';
import {listEditVariants} from '../../src/aiEdits/catalog.js';
import {it} from '../support/fixtures.js';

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
];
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

it('has a prompt of its own for each of the 24 variants and the 18 other edits', () => {
  expect(new Set(listEditVariants().map(edit => edit.prompt)).size).toBe(42);
});

it('sends the model the requested variant', async ({server}) => {
  const client = await server.createClient({balance: 20});

  await client.runJob({editId: 'hair', variantId: 'copper'});

  expect(server.imageModel.lastRequest?.edit.prompt).toContain('copper red');
});

it.for([
  ['sky', 'soft-clouds'],
  ['background', 'blur'],
  ['clean-up', 'everything'],
  ['hair', 'polish'],
  ['makeup', 'natural'],
  ['outfit', 'tailored'],
  ['age', null],
] as const)('runs %s without a variantId as variant %s', async ([editId, variantId], {server}) => {
  const client = await server.createClient({balance: 20});

  await client.runJob({editId});

  expect(server.imageModel.lastRequest?.edit.variantId).toBe(variantId);
});
