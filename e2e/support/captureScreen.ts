import {expect} from '@playwright/test';
import {mkdir, writeFile} from 'node:fs/promises';
import type {AppDriver} from './AppDriver';

/** The sizes at which the main screens are captured, besides the default 390 × 844. */
export const OTHER_VIEWPORTS = [
  {width: 360, height: 640},
  {width: 430, height: 932},
];

/** Writes `screenshots/<width>x<height>/<name>.png` once the screen has stopped changing. */
export async function captureScreen({page}: AppDriver, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  let screenshot: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const previousScreenshot = screenshot;
        screenshot = await page.screenshot({animations: 'disabled'});
        return screenshot.equals(previousScreenshot);
      },
      {intervals: [150]},
    )
    .toBe(true);

  const {width, height} = page.viewportSize()!;
  const outputDirectory = `screenshots/${width}x${height}`;
  await mkdir(outputDirectory, {recursive: true});
  await writeFile(`${outputDirectory}/${name}.png`, screenshot);
}
