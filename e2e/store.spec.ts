import {expect, test} from './support/fixtures';

const PURCHASE_URL = '**/credits/purchase';

test('acceptance 9: the 60-credit pack adds 60 credits, which persist after a restart', async ({
  app,
}) => {
  await app.expectBalance(0);

  await app.buyCredits(60);
  await app.expectBalance(60);

  await app.launch();
  await app.expectBalance(60);
});

test.describe('with a receipt that does not reach the server', () => {
  test.use({allowsFailedRequests: true});

  test('a kill after the payment credits once over two launches', async ({app, page}) => {
    await page.route(PURCHASE_URL, route => route.abort());
    await app.tapButton(/^Balance: /);
    await app.tapButton(/^Buy 60 credits/);
    await expect(app.getText('Paid, but not added yet')).toBeVisible();
    await page.goto('about:blank');
    await page.unroute(PURCHASE_URL);

    await app.launch();
    await expect(app.getText('60 credits added')).toBeVisible();
    const balanceResponse = page.waitForResponse('**/credits');
    await app.launch();

    expect(await (await balanceResponse).json()).toEqual({balance: 60});
    await app.expectBalance(60);
  });
});

test('the purchase toast in Me is below the balance and every heading', async ({app}) => {
  await app.selectTabs('Me');
  await app.tapButton('Buy credits');
  await app.tapButton(/^Buy 60 credits/);
  await expect(app.getText('60 credits added')).toBeVisible();

  const toastBox = await app.root.getByRole('alert').boundingBox();
  const lastHeadingBox = await app.getText('Account').boundingBox();

  expect(toastBox!.y).toBeGreaterThan(lastHeadingBox!.y + lastHeadingBox!.height);
});
