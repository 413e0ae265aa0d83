import {MutationObserver} from '@tanstack/react-query';
import {DeviceError} from '../../src/services/DeviceError';
import {createTestContext} from '../support/testContext';

it.each([
  ['logs an unexpected error', new TypeError('value is undefined'), 1],
  ['does not log an expected error', new DeviceError('storage_full', 'no space'), 0],
])('%s of a mutation', async (_title, error, expectedCallCount) => {
  const {queryClient, services} = await createTestContext();
  const mutation = new MutationObserver(queryClient, {mutationFn: () => Promise.reject(error)});

  await expect(mutation.mutate()).rejects.toBe(error);

  expect(services.logger.logError).toHaveBeenCalledTimes(expectedCallCount);
});
