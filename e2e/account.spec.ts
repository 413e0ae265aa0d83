import {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {
  completeSignIn,
  openSignIn,
  requestDeletionCode,
  submitDeletionCode,
} from './support/signIn';

async function expectBannerBalance(app: AppDriver, creditCount: number): Promise<void> {
  await expect(app.root.getByRole('group', {name: /^Your balance/})).toHaveAccessibleName(
    `Your balance: ${creditCount} credits`,
  );
}

test('acceptance 10: deleting the account signs out, and the server no longer finds it', async ({
  app,
  server,
  request,
}) => {
  await openSignIn(app);
  const token = await completeSignIn(app, server, 'deletion@example.com');
  const getLookupStatus = async (): Promise<number> =>
    (await request.get('/api/account', {headers: {Authorization: `Bearer ${token}`}})).status();
  expect(await getLookupStatus()).toBe(200);

  await app.tapButton('Delete account');
  await app.root.getByRole('dialog').getByRole('button', {name: 'Delete account'}).click();

  await expect(app.getButton(/^Sign in/)).toBeVisible();
  expect(await getLookupStatus()).toBe(404);
});

test('credits bought anonymously persist across a reinstall after sign-in', async ({
  app,
  server,
  browser,
}) => {
  await app.tapButton(/^Balance: /);
  await app.tapButton(/^Buy 60 credits/);
  await app.tapButton('Sign in');
  await completeSignIn(app, server, 'reinstall@example.com');
  await app.expectBalance(60);

  // A page of its own context has empty storage, and so a new device id.
  const reinstalledApp = new AppDriver(await browser.newPage());
  await reinstalledApp.launch();
  await reinstalledApp.expectBalance(0);
  await openSignIn(reinstalledApp);
  await completeSignIn(reinstalledApp, server, ' Reinstall@Example.COM ');

  await expectBannerBalance(reinstalledApp, 60);
  await reinstalledApp.page.close();
});

test('credits bought while signed out join the account at the next sign-in', async ({
  app,
  server,
}) => {
  await app.buyCredits(60);
  await openSignIn(app);
  await completeSignIn(app, server, 'second-merge@example.com');
  await app.tapButton('Sign out');
  await expectBannerBalance(app, 0);
  await app.dismissToast();

  await app.selectTabs('Re-shoot');
  await app.buyCredits(20);
  await openSignIn(app);
  await completeSignIn(app, server, 'second-merge@example.com');

  await expectBannerBalance(app, 80);
});

test('the web page deletes an account by emailed code', async ({app, page, server, request}) => {
  await openSignIn(app);
  const token = await completeSignIn(app, server, 'r&d@example.com');

  await requestDeletionCode(page, 'R&D@example.com');
  await submitDeletionCode(page, await server.getSignInCode());

  await expect(page.getByRole('heading', {name: 'Account deleted'})).toBeVisible();
  const headers = {Authorization: `Bearer ${token}`};
  expect((await request.get('/api/account', {headers})).status()).toBe(404);
});

test('a pack approved after a change of account goes to its buyer', async ({app, page, server}) => {
  await openSignIn(app);
  await completeSignIn(app, server, 'buyer@example.com');
  await app.setDevSetting('Purchase outcome', 'pending');
  await app.tapButton('Buy credits');
  await app.tapButton(/^Buy 60 credits/);
  await app.tapButton('Close');
  await app.tapButton('Sign out');
  await expect(app.getText("You're signed out")).toBeVisible();
  await app.dismissToast();

  await page.getByRole('button', {name: 'Approve pending purchases'}).dispatchEvent('click');

  await expect(app.getText('60 credits went to their buyer')).toBeVisible();
  await app.dismissToast();
  await openSignIn(app);
  await completeSignIn(app, server, 'buyer@example.com');
  await expectBannerBalance(app, 60);
});
