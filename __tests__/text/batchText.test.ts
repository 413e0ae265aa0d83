import {describeItemFailure} from '../../src/text/batchText';
import {getBatch} from '../../src/workflows/batch/batchState';
import {blockResponses} from '../support/faults';
import {CONFIRM_ROUTE} from '../support/routes';
import {BatchFixture} from '../workflows/batch/BatchFixture';

it('does not deny the charge of an item whose thumbnail fails after its job', async () => {
  const fixture = await BatchFixture.create();
  await fixture.createBatch(1);
  const confirmation = blockResponses(fixture.server, CONFIRM_ROUTE);
  const completion = fixture.runItems();
  await confirmation.requestHandled;

  jest
    .spyOn(fixture.context.services.pictureEncoder, 'encodePicture')
    .mockRejectedValue(new Error('out of memory'));
  confirmation.releaseResponses();
  await completion;

  const {items, preset} = getBatch(fixture.context)!;
  expect(describeItemFailure(items[0]!, preset)).toEqual({
    title: 'Something went wrong',
    detail: 'Nothing was lost. Please try again.',
  });
});
