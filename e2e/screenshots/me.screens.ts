import dayjs from 'dayjs';
import {captureScreen, OTHER_VIEWPORTS, SMALL_VIEWPORT} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {PrintsDriver} from '../support/PrintsDriver';
import {completeSignIn, enterCode, openSignIn, submitEmail} from '../support/signIn';

const ENTRIES_URL = '**/credits/entries*';

const LEDGER_ENTRIES = [
  {delta: -2, reason: 'spend', editId: 'movie-still'},
  {delta: 2, reason: 'refund'},
  {delta: 1, reason: 'refund', editId: 'hair'},
  {delta: -1, reason: 'spend', editId: 'hair'},
  {delta: -20, reason: 'refund', packId: 'credits_20'},
  {delta: -2, reason: 'spend', editId: 'paparazzi-night-out'},
  {delta: 20, reason: 'purchase', packId: 'credits_20'},
  {delta: -1, reason: 'spend', editId: 'teeth-whitening'},
  {delta: 60, reason: 'purchase', packId: 'credits_60'},
].map((entry, index) => ({
  ...entry,
  entryId: String(index),
  createdAt: dayjs()
    .subtract(index * 8, 'hour')
    .toDate(),
}));

test.use({allowsFailedRequests: true});

test('Me tab', async ({app, page, context, server}) => {
  const prints = new PrintsDriver(app);
  await prints.seedProjects({photoName: 'street'}, {photoName: 'dogs'});
  await prints.buyCredits();
  await app.selectTabs('Me');
  await captureScreen(app, 'me-signed-out');
  await openSignIn(app);
  await completeSignIn(app, server, 'you@example.com');
  await app.root.getByRole('switch', {name: 'AI sharing'}).click();
  await app.tapButton('Allow');
  await captureScreen(app, 'me');
  await page.emulateMedia({colorScheme: 'dark'});
  await captureScreen(app, 'me-dark');
  await page.emulateMedia({colorScheme: 'light'});
  await app.tapButton('Delete account');
  await captureScreen(app, 'delete-account');
  await context.setOffline(true);
  await app.root.getByRole('checkbox', {name: 'Delete local prints'}).click();
  await app.root.getByRole('dialog').getByRole('button', {name: 'Delete account'}).click();
  await captureScreen(app, 'delete-account-offline');
  await app.tapButton('Keep my account');
  await captureScreen(app, 'me-offline');
  await context.setOffline(false);
  for (const viewport of OTHER_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await captureScreen(app, 'me');
  }
});

test('Sign-in', async ({app, page}) => {
  const startedAtMs = Date.now();
  await page.clock.setFixedTime(startedAtMs);
  await openSignIn(app);
  await captureScreen(app, 'sign-in-email');
  await submitEmail(app, 'name@example,com');
  await expect(app.getText('Email address not valid')).toBeVisible();
  await captureScreen(app, 'sign-in-email-invalid');
  await submitEmail(app, 'name@example.com');
  await enterCode(app, '482');
  await captureScreen(app, 'sign-in-code');
  await page.route('**/auth/verify', route => route.abort(), {times: 1});
  await enterCode(app, '482917');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'sign-in-code-unreachable');
  await app.tapButton('Retry');
  await expect(app.getText('Code not valid')).toBeVisible();
  await captureScreen(app, 'sign-in-code-invalid');
  for (let attemptCount = 1; attemptCount <= 5; attemptCount++) {
    await Promise.all([page.waitForResponse('**/auth/verify'), app.tapButton('Sign in')]);
  }
  await page.clock.setFixedTime(startedAtMs + 30_000);
  await expect(app.getButton('Send a new code')).toBeVisible();
  await page.emulateMedia({colorScheme: 'dark'});
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(app, 'sign-in-code-too-many-attempts-dark');
});

test('Credit history', async ({app, page}) => {
  await app.selectTabs('Me');
  await page.route(ENTRIES_URL, route => route.abort(), {times: 1});
  await app.tapButton('Credit history');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'credit-history-error');
  await page.route(ENTRIES_URL, async route => {
    await captureScreen(app, 'credit-history-loading');
    await route.continue();
  });
  await app.tapButton('Retry');
  await expect(app.getText('No credit history yet')).toBeVisible();
  await captureScreen(app, 'credit-history-empty');
  await page.route(ENTRIES_URL, route =>
    route.fulfill({json: {entries: LEDGER_ENTRIES, nextCursor: null}}),
  );
  await page.route('**/credits', route => route.fulfill({json: {balance: 55}}));
  await app.buyCredits(60);
  await captureScreen(app, 'credit-history');
  await page.emulateMedia({colorScheme: 'dark'});
  await captureScreen(app, 'credit-history-dark');
  await page.setViewportSize(SMALL_VIEWPORT);
  await app.getText('Weekend Roll').scrollIntoViewIfNeeded();
  await captureScreen(app, 'credit-history-scrolled-dark');
});

test('About and privacy', async ({app, page}) => {
  await app.selectTabs('Me');
  await page.route('**/support-id', route => route.abort(), {times: 1});
  await app.tapButton('About and privacy');
  await expect(app.getText(/Tap to try again/)).toBeVisible();
  await captureScreen(app, 'about-support-id-error');
  await app.tapButton(/^Support ID/);
  await expect(app.getText(/^Your support ID/)).toBeVisible();
  await captureScreen(app, 'about');
  await app.getText(/^Ketut Subiyanto/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'about-photo-credits');
  await app.getText('Ionicons').scrollIntoViewIfNeeded();
  await captureScreen(app, 'about-font-credits');
});
