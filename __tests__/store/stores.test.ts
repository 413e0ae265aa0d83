import {loadStores} from '../../src/store/stores';
import {createTestServices} from '../support/testServices';

it.each(['balance', 'settings', 'batch'])('starts when the stored %s is truncated', async key => {
  const services = createTestServices();
  await services.keyValueStorage.setItem(key, '{"aiConsent":true,"cons');

  const stores = await loadStores(services, jest.fn());

  expect(stores.settings.getState().aiConsent).toBe(false);
});

it('rejects when the stored session is truncated', async () => {
  const services = createTestServices();
  await services.keyValueStorage.setItem('session', '{"deviceId":"0199');

  await expect(loadStores(services, jest.fn())).rejects.toThrow('JSON');
});
