import {fireEventAsync, screen, within} from '@testing-library/react-native';
import type {LedgerEntry} from '../../src/api/apiClient';
import type {FakeServer} from '../support/FakeServer';
import {dropRequests, installFakeClock} from '../support/faults';
import {pressButton, renderApp, selectTab} from '../support/renderApp';

const ENTRIES_ROUTE = 'GET /credits/entries';

let server: FakeServer;

installFakeClock();

beforeEach(async () => {
  server = (await renderApp()).server;
  await selectTab('Me');
});

/** Serves one entry per page. The cursor is the index of the entry. */
function serveEntries(...entries: Partial<LedgerEntry>[]): void {
  server.setRoute(ENTRIES_ROUTE, request => {
    const index = Number(new URL(request.url).searchParams.get('cursor'));
    const defaults = {
      entryId: String(index),
      reason: 'spend',
      delta: -1,
      createdAt: '2025-01-09T12:00:00Z',
    };
    return {
      entries: entries.slice(index, index + 1).map(entry => ({...defaults, ...entry})),
      nextCursor: index + 1 < entries.length ? String(index + 1) : null,
    };
  });
}

it('shows an empty state when the ledger has no entries', async () => {
  serveEntries();

  await pressButton('Credit history');

  expect(await screen.findByText('No credit history yet')).toBeOnTheScreen();
});

it.each([
  ['Purchase', 'Weekend Roll', '+60', {reason: 'purchase', delta: 60, packId: 'credits_60'}],
  ['AI edit', 'Movie Still', '−2', {reason: 'spend', delta: -2, editId: 'movie-still'}],
  ['Refund', 'Hair', '+1', {reason: 'refund', delta: 1, editId: 'hair'}],
  ['Store refund', 'Starter Roll', '−20', {reason: 'refund', delta: -20, packId: 'credits_20'}],
] as const)('shows the entry "%s" for %s with %s', async (label, title, amount, entry) => {
  serveEntries(entry);

  await pressButton('Credit history');

  const row = within(await screen.findByRole('listitem'));
  expect(row.getByText(title)).toBeOnTheScreen();
  expect(row.getByText(new RegExp(`^${label} · `))).toBeOnTheScreen();
  expect(row.getByText(amount)).toBeOnTheScreen();
});

it('appends the next page at the end of the list, under the same date', async () => {
  serveEntries({editId: 'hair'}, {editId: 'sky'});
  await pressButton('Credit history');

  await fireEventAsync(await screen.findByText('Hair'), 'endReached');

  expect(await screen.findByText('Sky')).toBeOnTheScreen();
  expect(screen.getAllByText(/Jan 2025$/)).toHaveLength(1);
});

it('loads the entries on "Retry" after a failure', async () => {
  serveEntries({editId: 'hair'});
  const restoreRoute = dropRequests(server, ENTRIES_ROUTE);
  await pressButton('Credit history');
  await screen.findByText("Can't reach the server");
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByText('Hair')).toBeOnTheScreen();
});
