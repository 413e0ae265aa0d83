import {getResultPath} from '../src/project/projectFiles';
import {expect, test} from './support/fixtures';
import {createPlainPhoto} from './support/images';
import {createSavedProject, seedStorage, serializeProjects} from './support/seedProjects';

const RESULT_COUNT = 40;
const EDGE_PX = 300;

// Opens Results on a project whose base is its oldest result, which is the last tile.
test.beforeEach(async ({app}) => {
  const project = createSavedProject(
    {width: EDGE_PX, height: EDGE_PX},
    {aestheticId: 'movie-still'},
  );
  const baseResult = project.aiResults[0]!;
  const laterResults = Array.from({length: RESULT_COUNT - 1}, (_value, index) => ({
    ...baseResult,
    jobId: `job-${index}`,
    path: getResultPath(project.id, `job-${index}`),
  }));
  const aiResults = [baseResult, ...laterResults];
  const base64 = (await createPlainPhoto(EDGE_PX, EDGE_PX, 'teal')).buffer.toString('base64');
  await seedStorage(app, {
    valueByKey: serializeProjects([{...project, aiResults}]),
    base64ByPath: Object.fromEntries(aiResults.map(({path}) => [path, base64])),
  });
  await app.tapButton(/^Movie Still\. Today/);
  await app.selectTabs('Re-shoot', 'Results');
});

test('scrolls the selected one of 40 results into view', async ({app}) => {
  await expect(app.getButton('Movie Still, Take 1')).toBeInViewport({ratio: 1});
});

test('mounts no result that is far from the viewport', async ({app}) => {
  await app.getButton('Movie Still, Take 1').waitFor();

  await expect(app.getButton('Movie Still, Take 20')).toHaveCount(0);
});
