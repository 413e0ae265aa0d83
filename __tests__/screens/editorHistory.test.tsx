import {screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {seekHistory} from '../../src/project/history';
import {changeHistory, commitEdit} from '../../src/workflows/projects/editProject';
import {createWarmthEdit, SEPIA_EDIT} from '../support/edits';
import {pressAndWaitForText, renderPrintsTab} from '../support/printsTab';
import {pressButton} from '../support/renderApp';
import {fireLayout, getStoredProject} from '../support/renderEditor';
import {createTestContext, type TestContext} from '../support/testContext';
import {createSavedProject} from '../support/testProjects';

let context: TestContext;
let projectId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = await createSavedProject(context, SEPIA_EDIT);
});

async function openEditor(): Promise<void> {
  await renderPrintsTab(context.services);
  await pressButton(/^Sepia\. /);
  await fireLayout(await screen.findByTestId('canvas-area'), 324, 324);
  await screen.findByLabelText('Your photo');
}

async function openHistory(): Promise<void> {
  await openEditor();
  await pressButton('History');
}

it('stays open beside the photo after a tap on a step', async () => {
  await openHistory();

  await pressButton(/Starting point/);

  expect(screen.getByRole('button', {name: /Starting point/})).toBeSelected();
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

it('offers no "Revert to saved" without unsaved changes', async () => {
  await openHistory();

  await pressAndWaitForText(['Revert'], 'Revert to original');

  expect(screen.queryByText('Revert to saved')).toBeNull();
});

it('keeps the edits when the revert is declined', async () => {
  await openHistory();

  await pressAndWaitForText(['Revert', /Revert to original/, 'Keep my edits'], 'History');

  expect(getStoredProject(context.services).ops).toHaveLength(1);
});

it('reverts to the saved version after a revert to the original', async () => {
  await openHistory();
  await pressAndWaitForText(['Revert', /Revert to original/, 'Revert'], 'History');

  await pressAndWaitForText(['Revert', /Revert to saved/, 'Revert'], 'History');

  expect(getStoredProject(context.services).ops).toMatchObject([{params: {filterId: 'sepia'}}]);
});

describe('after 55 edits that are all undone', () => {
  beforeEach(async () => {
    for (let warmth = 1; warmth < 55; warmth++) {
      await commitEdit(context, projectId, createWarmthEdit(warmth));
    }
    await changeHistory(context, projectId, history => seekHistory(history, 0));
  });

  it('shows the compare button', async () => {
    await openEditor();

    expect(screen.getByLabelText('Hold to compare')).toBeOnTheScreen();
  });

  it('names the current step "Earlier edits"', async () => {
    await openHistory();

    const list = within(screen.getByTestId('history-list'));
    expect(list.getByRole('button', {selected: true})).toHaveTextContent(/Earlier edits/);
  });

  it('scrolls to the current step when it opens', async () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    await openHistory();

    await fireLayout(screen.getByTestId('history-list'), 320, 208);

    // 48.5 rows of 67.6 pt, their height at Jest's font scale.
    expect(scrollTo).toHaveBeenLastCalledWith({y: expect.closeTo(3278.6), animated: false});
  });

  it('reverts to the original', async () => {
    await openHistory();

    await pressAndWaitForText(['Revert', /Revert to original/, 'Revert'], 'Starting point');

    expect(getStoredProject(context.services).baseState).toMatchObject({
      filter: {filterId: 'none'},
      adjust: {warmth: 0},
    });
  });
});
