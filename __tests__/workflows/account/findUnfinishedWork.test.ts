import {findUnfinishedWork} from '../../../src/workflows/account/signOut';
import {dropRequests, installFakeClock, interruptNextCall} from '../../support/faults';
import {CONFIRM_ROUTE} from '../../support/routes';
import {readStoredIndex} from '../../support/testContext';
import {JobFixture} from '../aiJobs/JobFixture';

let fixture: JobFixture;

installFakeClock();
beforeEach(async () => {
  fixture = await JobFixture.create();
});

it('finds a stored job that was not resumed', async () => {
  await fixture.startHangingJob();

  fixture = await fixture.relaunchApp();

  expect(findUnfinishedWork(fixture.context)).toEqual({hasJobs: true, isMergePending: false});
});

it('finds nothing when only the confirmation of a stored result is unsent', async () => {
  dropRequests(fixture.server, CONFIRM_ROUTE);

  await fixture.runJob();

  expect(findUnfinishedWork(fixture.context)).toBeNull();
});

describe('after a kill between the end of a job and the removal of its marker', () => {
  beforeEach(async () => {
    const {keyValueStorage} = fixture.context.services;
    const interruption = interruptNextCall(jest.spyOn(keyValueStorage, 'removeItem'));
    fixture.runJob();
    await interruption;
    fixture = await fixture.relaunchApp();
  });

  it('finds nothing', () => {
    expect(findUnfinishedWork(fixture.context)).toBeNull();
  });

  it('leaves no marker for the next launch', async () => {
    expect((await readStoredIndex(fixture.context)).idsWithPendingJobs).toEqual([]);
  });
});
