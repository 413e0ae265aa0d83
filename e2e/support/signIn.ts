import {expect, type Page} from '@playwright/test';
import type {AppDriver} from './AppDriver';
import type {DevServer} from './DevServer';

export async function openSignIn(app: AppDriver): Promise<void> {
  await app.selectTabs('Me');
  await app.tapButton(/^Sign in/);
}

export async function submitEmail(app: AppDriver, email: string): Promise<void> {
  await app.root.getByRole('textbox', {name: 'Email address'}).fill(email);
  await app.tapButton('Send code');
}

/** The app submits a code as soon as it has six digits. */
export async function enterCode(app: AppDriver, code: string): Promise<void> {
  await app.root.getByRole('textbox', {name: 'Six-digit code'}).fill(code);
}

/** Opens the server's public page in place of the app, and requests a code. */
export async function requestDeletionCode(page: Page, email: string): Promise<void> {
  await page.goto('/api/delete-account');
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByRole('heading', {name: 'Check your email'})).toBeVisible();
}

export async function submitDeletionCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', {name: 'Delete account'}).click();
}

/** Starts on the email screen, and returns the session token. */
export async function completeSignIn(
  app: AppDriver,
  server: DevServer,
  email: string,
): Promise<string> {
  await submitEmail(app, email);
  await expect(app.getText('Check your email')).toBeVisible();
  const response = app.page.waitForResponse('**/auth/verify');
  await enterCode(app, await server.getSignInCode());
  await expect(app.getText("You're signed in")).toBeVisible();
  await app.dismissToast();
  return (await (await response).json()).token;
}
