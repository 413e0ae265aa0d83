import {onlineManager} from '@tanstack/react-query';
import {screen, waitFor} from '@testing-library/react-native';
import {createDefaultChoice} from '../../src/catalog/aiEdits';
import {runAiJob} from '../../src/workflows/aiJobs/runAiJob';
import {grantAiConsent} from '../../src/workflows/consent';
import {markProjectSaved} from '../../src/workflows/projects/saveProject';
import {FakeJobApi} from '../support/FakeJobApi';
import {dropRequests} from '../support/faults';
import {pressAndWaitForText, renderPrintsTab} from '../support/printsTab';
import {DOWNLOAD_ROUTE} from '../support/routes';
import {createTestContext, readStoredIndex, type TestContext} from '../support/testContext';
import {createSavedProject} from '../support/testProjects';
import {DUPLICATE_BUTTONS, openReview} from './batchSupport';

let context: TestContext;
let jobApi: FakeJobApi;

/** Saves a Movie Still project, which leaves 4 credits. */
beforeEach(async () => {
  context = await createTestContext();
  jobApi = new FakeJobApi(context.services.server);
  context.services.server.balance = 6;
  await grantAiConsent(context);
  const projectId = await createSavedProject(context);
  await runAiJob(context, projectId, createDefaultChoice('movie-still'));
  await markProjectSaved(context, projectId);
});

it('lowers the total cost when a photo is removed', async () => {
  await openReview(context, 3);

  await pressAndWaitForText(['Remove photo 2'], '2 photos ready for this look');

  expect(screen.getByText('Apply to 2 photos · 4 credits')).toBeOnTheScreen();
});

it('opens the credit store and spends nothing when the total exceeds the balance', async () => {
  await openReview(context, 3);

  await pressAndWaitForText(['Apply to 3 photos · 6 credits'], /^Buy \d+ credits/);

  expect(context.services.server.balance).toBe(4);
});

it('does not start while offline', async () => {
  onlineManager.setOnline(false);
  await openReview(context, 1);

  await pressAndWaitForText(['Apply to 1 photo · 2 credits'], "You're offline");

  expect(screen.getByText('1 photo ready for this look')).toBeOnTheScreen();
});

it('retries a failed photo for the price on its button', async () => {
  jobApi.queueOutcomes('error');
  await openReview(context, 1);
  await pressAndWaitForText(['Apply to 1 photo · 2 credits'], "Photo 1: That edit didn't work");

  await pressAndWaitForText(['Retry 1 photo · 2 credits'], '1 of 1 done');

  expect(context.services.server.balance).toBe(2);
});

it("spends nothing on a tap on a failed photo's tile", async () => {
  jobApi.queueOutcomes('error');
  await openReview(context, 1);

  await pressAndWaitForText(
    ['Apply to 1 photo · 2 credits', 'Photo 1: Failed'],
    "That edit didn't work",
  );

  expect(context.services.server.balance).toBe(4);
});

it('labels a refused photo and a failed one differently', async () => {
  jobApi.queueOutcomes('refused', 'error');
  await openReview(context, 2);

  await pressAndWaitForText(['Apply to 2 photos · 4 credits'], 'No prints were made');

  expect(screen.getByRole('button', {name: /^Photo \d: Refused$/})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Photo \d: Failed$/})).toBeOnTheScreen();
});

it('prices a retry as free when only the downloads failed', async () => {
  dropRequests(context.services.server, DOWNLOAD_ROUTE);
  await openReview(context, 2);

  await pressAndWaitForText(['Apply to 2 photos · 4 credits'], 'No prints were made');

  expect(screen.getByRole('button', {name: 'Retry 2 photos · Free'})).toBeOnTheScreen();
});

describe('and a failed photo', () => {
  beforeEach(async () => {
    jobApi.queueOutcomes('error');
    await openReview(context, 1);
    await pressAndWaitForText(['Apply to 1 photo · 2 credits'], 'No prints were made');
  });

  it('keeps the photo when the user declines to close the batch', async () => {
    await pressAndWaitForText(['Close', 'Keep this set'], 'No prints were made');

    expect((await readStoredIndex(context)).draftIds).toHaveLength(1);
  });

  it('deletes the photo when the user confirms', async () => {
    await pressAndWaitForText(['Close', 'Close set'], '1 print');

    await waitFor(async () => expect((await readStoredIndex(context)).draftIds).toEqual([]));
  });

  it('asks before another batch replaces it', async () => {
    await screen.unmountAsync();
    await renderPrintsTab(context.services);

    await pressAndWaitForText(DUPLICATE_BUTTONS, 'Close this set and start another?');

    expect(context.services.photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
  });
});

it('counts the prints of a partly successful batch', async () => {
  jobApi.queueOutcomes('error');
  await openReview(context, 2);

  await pressAndWaitForText(['Apply to 2 photos · 4 credits'], '1 print is ready');

  expect(screen.getByText("1 of 2 photos wasn't edited")).toBeOnTheScreen();
});

it('opens the running batch instead of starting another', async () => {
  jobApi.queueOutcomes('hang');
  await openReview(context, 1);
  await pressAndWaitForText(['Apply to 1 photo · 2 credits'], 'Developing');

  await pressAndWaitForText(['Close', ...DUPLICATE_BUTTONS, 'Cancel the rest'], 'Cancelled');

  expect(context.services.photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
});

it('shows a running batch in Prints as one row and no drafts', async () => {
  jobApi.queueOutcomes('hang', 'hang');
  await openReview(context, 2);
  await pressAndWaitForText(['Apply to 2 photos · 4 credits'], 'Developing');

  await pressAndWaitForText(['Close'], '1 print');

  expect(screen.queryByText('Unsaved edit')).toBeNull();
  await pressAndWaitForText(
    ['Matching your set. 0 of 2 done', 'Cancel the rest'],
    'No prints were made',
  );
});
