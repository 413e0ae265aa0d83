import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {expect, test} from 'vitest';
import {MODEL_API_KEY, startModelServer} from '../mocks/modelServer.js';
import {getImageSize, SMALL_JPEG} from '../support/images.js';
import {spawnEntryPoint} from '../support/serverProcess.js';

const it = test
  .extend('modelServer', async ({}, {onCleanup}) => {
    const modelServer = await startModelServer();
    onCleanup(() => modelServer.stop());
    return modelServer;
  })
  .extend('runScript', async ({modelServer}, {onCleanup}) => {
    const directory = await mkdtemp(join(tmpdir(), 'safelight-prompts-'));
    onCleanup(() => rm(directory, {recursive: true}));
    await writeFile(join(directory, 'photo.jpg'), SMALL_JPEG);
    const variables = {
      INIT_CWD: directory,
      IMAGE_MODEL_URL: modelServer.url,
      IMAGE_MODEL_API_KEY: MODEL_API_KEY,
      IMAGE_MODEL_NAME: 'test-model',
      IMAGE_MODEL_PROCESSOR_NAME: 'Example Processor',
    };
    return async (answer: string) => {
      const script = spawnEntryPoint('scripts/runPrompts.ts', variables, ['photo.jpg', 'results']);
      script.stdin.end(answer);
      await script.exitCode;
      return script.getOutput();
    };
  });

it('states the number of paid calls, and makes none without confirmation', async ({
  modelServer,
  runScript,
}) => {
  expect(await runScript('')).toBe(
    'Make 42 paid calls to test-model at quality medium? [y/N] No call was made.\n',
  );
  expect(modelServer.requests).toEqual([]);
});

it('writes each result and the sheet, also when one prompt is refused', async ({
  modelServer,
  runScript,
}) => {
  modelServer.responders.push(response =>
    response.status(400).json({error: {code: 'moderation_blocked'}}),
  );

  const output = await runScript('y\n');

  const sheetPath = /Contact sheet: (.+)/.exec(output)?.[1] ?? '';
  expect(output).toMatch(/: refused after [\d.]+ s/);
  expect(await readdir(dirname(sheetPath))).toHaveLength(42);
  expect(await getImageSize(await readFile(sheetPath))).toBe('2512x3792');
});
