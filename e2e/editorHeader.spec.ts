import {expect, test} from './support/fixtures';

test.use({viewport: {width: 320, height: 568}});

test("no control of the Editor's header overlaps another with 150 credits", async ({app}) => {
  await app.buyCredits(150);
  await app.openEditor();

  const names = ['Back', 'Undo', 'Redo', 'History', /^Balance: 150/, 'Save'];
  const boxes = await Promise.all(names.map(name => app.getButton(name).boundingBox()));

  const edges = [0, ...boxes.flatMap(box => [box!.x, box!.x + box!.width]), 320];
  expect(edges).toEqual([...edges].sort((first, second) => first - second));
});
