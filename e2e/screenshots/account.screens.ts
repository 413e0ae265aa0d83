import {captureScreen, DEFAULT_VIEWPORT, SMALL_VIEWPORT} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {
  completeSignIn,
  openSignIn,
  requestDeletionCode,
  submitDeletionCode,
  submitEmail,
} from '../support/signIn';

const LONG_EMAIL = 'alexandra.konstantinopoulou@photography.example.com';

test.use({allowsFailedRequests: true});

test('Me with an unfinished merge and a long address', async ({app, page, server}) => {
  await page.route('**/auth/merge', route => route.abort());
  await openSignIn(app);
  await completeSignIn(app, server, LONG_EMAIL);
  await captureScreen(app, 'me-balance-unknown');
  await app.tapButton('Sign out');
  await captureScreen(app, 'sign-out-merge');
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.emulateMedia({colorScheme: 'dark'});
  await captureScreen(app, 'sign-out-merge-dark');
  await app.tapButton('Stay signed in');
  await app.getButton('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(app, 'me-long-address-dark');
});

test('Me and the store with unfinished purchases', async ({app, page}) => {
  await app.selectTabs('Me');
  await app.tapButton('Buy credits');
  await app.setDevSetting('Purchase outcome', 'pending');
  await app.tapButton(/^Buy 60 credits/);
  await app.setDevSetting('Purchase outcome', 'success');
  await page.route('**/credits/purchase', route => route.abort());
  await app.tapButton(/^Buy 60 credits/);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(app, 'store-unfinished-purchases');
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(app, 'store-unfinished-purchases');
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await app.tapButton('Close');
  await captureScreen(app, 'me-unfinished-purchases');
  await page.unroute('**/credits/purchase');
  await app.tapButton('Restore purchases');
  await expect(app.getText('60 credits added')).toBeVisible();
  await app.root.getByRole('heading', {name: 'Me', exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(app, 'me-credits-added');
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(app, 'me-credits-added');
});

test('Sign-in above the rate limit', async ({app, page}) => {
  const error = {code: 'rate_limited', message: 'limit is exceeded', retryAfterSeconds: 3480};
  await page.route('**/auth/code', route => route.fulfill({status: 429, json: {error}}));
  await openSignIn(app);
  await submitEmail(app, 'you@example.com');
  await expect(app.getText('Try again in 58 minutes.')).toBeVisible();
  await captureScreen(app, 'sign-in-rate-limited');
});

test('Account deletion page', async ({app, page, server}) => {
  await openSignIn(app);
  await completeSignIn(app, server, 'leaving@example.com');
  await page.goto('/api/delete-account');
  await captureScreen(app, 'web-delete-account');
  await requestDeletionCode(page, 'leaving@example.com');
  await captureScreen(app, 'web-delete-account-code');
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.emulateMedia({colorScheme: 'dark'});
  await submitDeletionCode(page, '12345');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await captureScreen(app, 'web-delete-account-code-invalid-dark');
  await submitDeletionCode(page, await server.getSignInCode());
  await expect(page.getByText('Account deleted')).toBeVisible();
  await captureScreen(app, 'web-account-deleted-dark');
});
