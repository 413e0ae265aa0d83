import {waitFor} from '@testing-library/react-native';
import {createDefaultChoice} from '../../../src/catalog/aiEdits';
import {runAiJob} from '../../../src/workflows/aiJobs/runAiJob';
import {grantAiConsent} from '../../../src/workflows/consent';
import {FakeJobApi} from '../../support/FakeJobApi';
import {POLL_ROUTE} from '../../support/routes';
import {
  importTestPhoto,
  readStoredIndex,
  relaunchApp,
  type TestContext,
} from '../../support/testContext';

export async function isSignedInAfterRelaunch(context: TestContext): Promise<boolean> {
  return (await relaunchApp(context)).stores.session.getState().account !== null;
}

export async function listStoredProjectIds(context: TestContext): Promise<string[]> {
  const {savedIds, draftIds} = await readStoredIndex(context);
  return [...savedIds, ...draftIds];
}

export async function startHangingJob(context: TestContext): Promise<void> {
  const {server} = context.services;
  server.balance = 1;
  new FakeJobApi(server).queueOutcomes('hang');
  await grantAiConsent(context);
  runAiJob(context, await importTestPhoto(context), createDefaultChoice('hair'));
  await waitFor(() => expect(server.requestLog).toContain(POLL_ROUTE));
}
