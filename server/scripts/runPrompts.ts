import {mkdir, mkdtemp, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {createInterface} from 'node:readline/promises';
import {Semaphore} from 'async-mutex';
import {program} from 'commander';
import sharp from 'sharp';
import {listEditVariants, type AiEdit} from '../src/aiEdits/catalog.js';
import {MAX_UPLOAD_EDGE_PX, normalizeResult} from '../src/aiJobs/imageProcessing.js';
import {ConfigError, imageModelVariablesSchema, parseEnvironment} from '../src/config.js';
import {EditRefusedError, JPEG_OPTIONS, type ImageModel} from '../src/imageModel/imageModel.js';
import {createConfiguredImageModel, exitWithError} from '../src/startup.js';
import {drawContactSheet, type Cell} from './contactSheet.js';

const CALL_CONCURRENCY = 3;
/** Far above a job's deadline, so that the sheet also shows latencies that exceed it. */
const CALL_TIMEOUT_MS = 290_000;

/** `npm run` changes the working directory, and keeps the caller's in INIT_CWD. */
function resolvePath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

function readPhoto(path: string): Promise<Buffer> {
  return sharp(path, {autoOrient: true})
    .resize(MAX_UPLOAD_EDGE_PX, MAX_UPLOAD_EDGE_PX, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch((error: Error) => {
      throw new ConfigError(`Cannot read the photo ${path} (${error.message}).`);
    });
}

/** The end of the input counts as no. */
async function askConfirmation(question: string): Promise<boolean> {
  const lines = createInterface({
    input: process.stdin,
    output: process.stdout,
    prompt: `${question} [y/N] `,
  });
  lines.prompt();
  for await (const line of lines) {
    lines.close();
    return /^y(es)?$/i.test(line.trim());
  }
  return false;
}

/** Writes the result at once, so that an interrupted run loses no paid result. */
async function runPrompt(
  model: ImageModel,
  image: Buffer,
  edit: AiEdit,
  outputDirectory: string,
): Promise<Cell> {
  const name = edit.variantId ? `${edit.id}.${edit.variantId}` : edit.id;
  const startTimeMs = Date.now();
  const formatLatency = (): string => `${((Date.now() - startTimeMs) / 1000).toFixed(1)} s`;
  try {
    const deadline = new Date(startTimeMs + CALL_TIMEOUT_MS);
    const output = await model.editImage({
      image,
      edit,
      deadline,
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
    const latency = formatLatency();
    const result = await normalizeResult(output, image);
    await writeFile(join(outputDirectory, `${name}.jpg`), result);
    console.log(`${name}: ${latency}`);
    return {image: result, caption: `${name}\n${latency}`};
  } catch (error) {
    const outcome = `${error instanceof EditRefusedError ? 'refused' : 'failed'} after ${formatLatency()}`;
    console.log(`${name}: ${outcome} (${String(error)})`);
    return {caption: `${name}\n${outcome}`};
  }
}

async function runPrompts(photoPath: string, parentDirectory: string): Promise<void> {
  const variables = parseEnvironment(imageModelVariablesSchema, process.env);
  const image = await readPhoto(resolvePath(photoPath));
  const edits = listEditVariants();
  const {IMAGE_MODEL_NAME: modelName, IMAGE_MODEL_QUALITY: quality} = variables;
  const question = `Make ${edits.length} paid calls to ${modelName} at quality ${quality}?`;
  if (!(await askConfirmation(question))) {
    console.log('No call was made.');
    return;
  }

  // Each run has a directory of its own, so it overwrites no earlier result.
  await mkdir(resolvePath(parentDirectory), {recursive: true});
  const outputDirectory = await mkdtemp(join(resolvePath(parentDirectory), 'prompts-'));
  const model = createConfiguredImageModel(variables);
  const semaphore = new Semaphore(CALL_CONCURRENCY);
  const cells = await Promise.all(
    edits.map(edit => semaphore.runExclusive(() => runPrompt(model, image, edit, outputDirectory))),
  );
  const sheetPath = join(outputDirectory, 'contact-sheet.jpg');
  await writeFile(sheetPath, await drawContactSheet([{image, caption: 'original'}, ...cells]));
  console.log(`Contact sheet: ${sheetPath}`);
}

await program
  .name('run-prompts')
  .description(
    'Runs every prompt on one photo against the configured model, and draws a contact sheet.',
  )
  .argument('<photo>', 'the image to send')
  .argument('<directory>', 'where to create the directory of results')
  .action(runPrompts)
  .parseAsync()
  .catch(exitWithError);
