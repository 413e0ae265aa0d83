import {mkdir, writeFile} from 'node:fs/promises';
import {expect, type Page} from '@playwright/test';
import type {Rect} from '../../src/project/geometry';
import type {AppDriver} from './AppDriver';

export const DEFAULT_VIEWPORT = {width: 390, height: 844};
export const SMALL_VIEWPORT = {width: 320, height: 568};

/** The sizes at which the main screens are captured, besides `DEFAULT_VIEWPORT`. */
export const OTHER_VIEWPORTS = [
  SMALL_VIEWPORT,
  {width: 360, height: 640},
  {width: 430, height: 932},
];

/** Returns the first screenshot that equals the one before it. */
export async function takeStableScreenshot(page: Page, clip?: Rect): Promise<Buffer> {
  let screenshot: Buffer = Buffer.alloc(0);
  async function isStable(): Promise<boolean> {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({animations: 'disabled', clip});
    return screenshot.equals(previousScreenshot);
  }
  await expect.poll(isStable, {intervals: [150]}).toBe(true);
  return screenshot;
}

/** Writes `screenshots/<width>x<height>/<name>.png` once the screen has stopped changing. */
export async function captureScreen({page}: AppDriver, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  const screenshot = await takeStableScreenshot(page);

  const {width, height} = page.viewportSize()!;
  const outputDirectory = `screenshots/${width}x${height}`;
  await mkdir(outputDirectory, {recursive: true});
  await writeFile(`${outputDirectory}/${name}.png`, screenshot);
}
