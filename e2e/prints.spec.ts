import {createFrame} from '../src/project/frameParams';
import type {Size} from '../src/project/geometry';
import {getThumbnailPath} from '../src/project/projectFiles';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {createPlainPhoto} from './support/images';
import {createSavedProject, seedStorage, serializeProjects} from './support/seedProjects';

const SOURCE_SIZE = {width: 1500, height: 1000};
const THUMBNAIL_SIZE = {width: 60, height: 40};
const SOURCE_PATH = 'source.jpg';

async function createBase64Jpeg({width, height}: Size): Promise<string> {
  return (await createPlainPhoto(width, height, 'teal')).buffer.toString('base64');
}

/** Each project has a current thumbnail, and all share one source file. The oldest has a frame. */
async function seedManyProjects(app: AppDriver, projectCount: number): Promise<void> {
  const startMs = Date.now() - projectCount;
  const projects = Array.from({length: projectCount}, (_value, index) => {
    const edits = {
      sourceUri: SOURCE_PATH,
      frame: createFrame(index === 0 ? 'vhs' : 'none'),
    } as const;
    const project = createSavedProject(SOURCE_SIZE, edits, new Date(startMs + index));
    return {...project, thumbnailUri: getThumbnailPath(project)};
  });
  const thumbnail = await createBase64Jpeg(THUMBNAIL_SIZE);
  await seedStorage(app, {
    valueByKey: serializeProjects(projects),
    base64ByPath: {
      [SOURCE_PATH]: await createBase64Jpeg(SOURCE_SIZE),
      ...Object.fromEntries(projects.map(project => [project.thumbnailUri, thumbnail])),
    },
  });
}

test('scrolls 2,000 projects with few mounted cells that decode thumbnails only', async ({app}) => {
  await seedManyProjects(app, 2000);
  const list = app.root.getByTestId('project-list');
  const cells = list.getByTestId('project-cell');
  const imageWidths = new Set<number>();
  let maxCellCount = 0;

  for (let percentage = 0; percentage <= 100; percentage += 4) {
    await list.evaluate((element, fraction) => {
      element.scrollTop = element.scrollHeight * fraction;
    }, percentage / 100);
    await app.page.waitForFunction(() =>
      [...document.querySelectorAll<HTMLImageElement>('[data-testid=project-cell] img')].some(
        image => image.complete && Math.abs(image.getBoundingClientRect().top - 400) < 200,
      ),
    );
    maxCellCount = Math.max(maxCellCount, await cells.count());
    const widths = await cells
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.map(image => image.naturalWidth));
    widths.forEach(width => imageWidths.add(width));
  }

  await expect(app.getButton(/^VHS\. /)).toBeVisible();
  expect(maxCellCount).toBeLessThanOrEqual(24);
  expect(Math.max(...imageWidths)).toBe(60);
});

test('reopens a draft with its history after a restart', async ({app}) => {
  await app.openEditor();
  await app.selectTabs('Finish', 'Filters');
  await app.tapButton('Sepia');
  await app.tapButton('Back');
  await app.selectTabs('Prints');
  await expect(app.root.getByTestId('thumbnail')).toBeVisible();
  await app.launch();

  await app.selectTabs('Prints');
  await app.tapButton(/^Unsaved edit/);

  await expect(app.getButton('Undo')).toBeEnabled();
});
