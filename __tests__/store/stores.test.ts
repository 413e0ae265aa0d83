import {loadStores} from '../../src/store/stores';
import {createTestServices, type TestServices} from '../support/testServices';

const TRUNCATED_JSON = '{"field":"val';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

it.each([
  ['balance', 'balanceCache', {balanceByOwnerId: {}}],
  ['settings', 'settings', {aiConsent: false}],
  ['batch', 'batches', {batch: null}],
] as const)('loads the initial state for a truncated %s', async (key, storeName, expected) => {
  await services.keyValueStorage.setItem(key, TRUNCATED_JSON);

  const stores = await loadStores(services, jest.fn());

  expect(stores[storeName].getState()).toMatchObject(expected);
});

it.each(['settings', 'batch', 'savedOrder'])(
  'logs the parse error of a truncated %s',
  async key => {
    await services.keyValueStorage.setItem(key, TRUNCATED_JSON);

    await loadStores(services, jest.fn());

    expect(services.logger.logError.mock.calls).toMatchObject([
      [{message: expect.stringContaining(`key ${key} is unreadable: SyntaxError`)}],
    ]);
  },
);

it('rejects when the stored session is truncated', async () => {
  await services.keyValueStorage.setItem('session', TRUNCATED_JSON);

  await expect(loadStores(services, jest.fn())).rejects.toThrow('JSON');
});
