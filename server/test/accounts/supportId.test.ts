import {expect} from 'vitest';
import {findOwnerIdBySupportId, formatSupportId} from '../../src/owners/supportId.js';
import {it} from '../support/fixtures.js';

it('formats the first 48 bits of the owner id', () => {
  expect(formatSupportId('3f2a91bc-77d0-4e8b-9a36-c1f0d2e3a4b5')).toBe('3F2A-91BC-77D0');
});

it('finds the account by the id that the API returns, typed without dashes', async ({server}) => {
  const client = await server.createClient();
  const {userId} = await server.signIn(client);
  const {body} = await client.sendRequest<{supportId: string}>('GET', '/support-id');

  const typedId = body.supportId.toLowerCase().replaceAll('-', ' ');

  expect(await findOwnerIdBySupportId(server.pool, typedId)).toBe(userId);
});

it.for(['', '0000-0000-0000', 'not an id'])('finds no owner for %j', async (text, {server}) => {
  await server.createClient({balance: 20});

  expect(await findOwnerIdBySupportId(server.pool, text)).toBeUndefined();
});
