import {readFile} from 'node:fs/promises';
import {expect, type Locator, type Page} from '@playwright/test';
import {recordTaps, tapOnce} from './tapOnce';

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** The name of a sample photo, or a generated file. */
export type PhotoChoice = string | PhotoFile;

/** The user's actions that more than one test file needs. */
export class AppDriver {
  readonly page: Page;
  /** The app, without the dev menu and the photo picker. */
  readonly root: Locator;

  private readonly defaultAestheticName: string | undefined;

  constructor(page: Page, defaultAestheticName?: string) {
    this.defaultAestheticName = defaultAestheticName;
    this.page = page;
    this.root = page.locator('#app');
  }

  getButton(name: string | RegExp): Locator {
    return this.root.getByRole('button', {name, exact: true});
  }

  getText(text: string | RegExp): Locator {
    return this.root.getByText(text, {exact: true}).filter({visible: true});
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await tapOnce(this.getButton(name));
  }

  /** Selects tabs in order: those of the tab bar, or the groups and tools of the Editor's dock. */
  async selectTabs(...names: string[]): Promise<void> {
    for (const name of names) {
      await tapOnce(this.root.getByRole('tab', {name, exact: true}));
    }
  }

  /** Also simulates a kill and a relaunch. */
  async launch(): Promise<void> {
    await this.page.goto('/');
    await recordTaps(this.page);
    // The dev menu is below the app. Scrolling a control into view must not move the app.
    await this.page.addStyleTag({content: '#phone {position: fixed; inset: 0; z-index: 1}'});
    await expect(this.getButton('Free tools')).toBeVisible();
  }

  /** Waits for the balance, and for the images and fonts that a phone has in its bundle. */
  async waitForLaunchRequests(): Promise<void> {
    await expect(this.root.getByRole('list', {name: 'Looks'}).locator('img')).toHaveCount(10);
    await this.page.waitForFunction(
      () =>
        [...document.images].every(image => image.complete) &&
        document.fonts.status === 'loaded' &&
        performance.getEntriesByType('resource').some(({name}) => name.endsWith('/api/credits')),
    );
  }

  async setDevSetting(label: string, value: string): Promise<void> {
    await this.page
      .locator('#dev-menu')
      .getByLabel(label, {exact: true})
      .selectOption(value, {force: true});
  }

  /** Chooses a photo in the open photo picker. */
  async choosePhoto(photo: PhotoChoice): Promise<void> {
    const picker = this.page.getByRole('dialog', {name: 'Photo library'});
    await (typeof photo === 'string'
      ? picker.getByRole('button', {name: photo}).click()
      : picker.getByLabel('Choose your own files').setInputFiles(photo));
  }

  /** Goes from the Re-shoot tab to the Editor, with `aestheticName` queued if it is given. */
  async openEditor(
    photo: PhotoChoice = 'Portrait',
    aestheticName = this.defaultAestheticName,
  ): Promise<void> {
    await this.tapButton(aestheticName ? new RegExp(`^${aestheticName}`) : 'Free tools');
    await this.tapButton('Library');
    await this.choosePhoto(photo);
    await expect(this.getCanvas()).toBeVisible();
  }

  getCanvas(): Locator {
    return this.root.getByRole('img', {name: 'Your photo', exact: true});
  }

  /** Returns the image that the button writes to the gallery or shares. */
  async tapAndReceiveImage(buttonName: string): Promise<Buffer> {
    const download = this.page.waitForEvent('download', {timeout: 120_000});
    await this.tapButton(buttonName);
    return readFile(await (await download).path());
  }

  /** Saves in the Editor, and returns to the tabs. */
  async saveAndLeaveEditor(): Promise<Buffer> {
    const image = await this.tapAndReceiveImage('Save');
    await this.tapButton('Done');
    await this.tapButton('Back');
    return image;
  }

  /** Buys a pack through the balance chip of the current screen. */
  async buyCredits(creditCount: 20 | 60 | 150): Promise<void> {
    await this.tapButton(/^Balance: /);
    await this.root.getByRole('radio', {name: `${creditCount} credits`}).click();
    await this.tapButton(new RegExp(`^Buy ${creditCount} credits`));
    await expect(this.getButton('Restore purchases')).toBeHidden();
    await this.dismissToast();
  }

  /** Does nothing when the toast has already expired. */
  async dismissToast(): Promise<void> {
    await this.getButton('Dismiss').evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
  }

  async expectBalance(creditCount: number): Promise<void> {
    await expect(this.getButton(/^Balance: /)).toHaveAccessibleName(
      new RegExp(`^Balance: ${creditCount} credit`),
    );
  }
}
