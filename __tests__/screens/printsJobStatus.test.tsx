import {onlineManager} from '@tanstack/react-query';
import {act, cleanupAsync, screen} from '@testing-library/react-native';
import {dismissJobFailure} from '../../src/workflows/aiJobs/jobRecords';
import {markProjectSaved} from '../../src/workflows/projects/saveProject';
import {FakeJobApi} from '../support/FakeJobApi';
import {
  installNoonClock,
  listCellLabels,
  pressAndWaitForText,
  renderPrintsTab,
} from '../support/printsTab';
import {pressButton, selectTab} from '../support/renderApp';
import {renderEditor} from '../support/renderEditor';
import {createTestServices, type TestServices} from '../support/testServices';
import {JobFixture} from '../workflows/aiJobs/JobFixture';

const FAILURE_TITLE = "That edit didn't work";

installNoonClock();

describe('a draft that the user leaves during its job', () => {
  let services: TestServices;
  let jobApi: FakeJobApi;

  beforeEach(async () => {
    services = createTestServices();
    services.server.balance = 20;
    jobApi = new FakeJobApi(services.server);
    jobApi.queueOutcomes('hang');
    await renderEditor(services);
    await selectTab('Re-shoot');
    await pressAndWaitForText(['Movie Still, 2 credits'], /Example Processor/);
    await pressAndWaitForText(['Allow'], 'Cancel');
    await pressButton('Back');
    await selectTab('Prints');
  });

  it('shows the progress, then the failure, and the failure after a relaunch', async () => {
    await screen.findByText(/^Developing · 0:\d\d$/);

    await act(async () => jobApi.finishJob(jobApi.uploads[0]!.jobId, 'error'));
    await screen.findByText(FAILURE_TITLE, {}, {timeout: 10_000});
    await cleanupAsync();
    await renderPrintsTab(createTestServices(services));

    expect(
      await screen.findByLabelText(`Unsaved edit. Movie Still. ${FAILURE_TITLE}`),
    ).toBeOnTheScreen();
  });
});

describe('a print', () => {
  let fixture: JobFixture;

  beforeEach(async () => {
    fixture = await JobFixture.create();
    await markProjectSaved(fixture.context, fixture.projectId);
  });

  it('shows a result that the user has not seen', async () => {
    await fixture.runJob();

    await renderPrintsTab(fixture.context.services);

    expect(await listCellLabels()).toEqual(['Print. Today. New result. Unsaved changes']);
  });

  it('shows a pending job after an offline launch', async () => {
    await fixture.runJobWithFailedDownload();
    await dismissJobFailure(fixture.context, fixture.projectId);
    onlineManager.setOnline(false);

    await renderPrintsTab(createTestServices(fixture.context.services));

    expect(await listCellLabels()).toEqual(['Print. Today. Waiting for a connection']);
  });

  it('shows its failure until it is dismissed', async () => {
    fixture.jobApi.queueOutcomes('error');
    await fixture.runJob();
    await renderPrintsTab(fixture.context.services);
    await screen.findByText('Edit failed');

    await pressButton('Actions for Print');
    await pressButton('Dismiss');

    expect(screen.queryByText('Edit failed', {includeHiddenElements: true})).toBeNull();
  });

  it('counts its paid results before its deletion', async () => {
    await fixture.runJob();
    await fixture.runJob('hair');
    await renderPrintsTab(fixture.context.services);

    await pressButton('Actions for Print');
    await pressButton('Delete');

    expect(await screen.findByText(/^You also lose 2 paid results\./)).toBeOnTheScreen();
  });

  it('does not offer to delete the result that it shows', async () => {
    await fixture.runJob();
    await markProjectSaved(fixture.context, fixture.projectId);
    await renderPrintsTab(fixture.context.services);
    await pressButton('Movie Still. Today');
    await selectTab('Re-shoot');
    await selectTab('Results');

    await pressAndWaitForText(['Actions for Movie Still'], 'Your saved print uses this result');

    expect(screen.queryByText('Delete this result')).toBeNull();
  });
});
