import type {AppDriver} from '../support/AppDriver';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const FONT_SCALE = 1.3;

/** A browser has no system font scale, so this enlarges each text element once. */
async function captureWithLargeText(app: AppDriver, name: string): Promise<void> {
  const texts = app.root.locator('[dir=auto]:not([data-scaled]), input:not([data-scaled])');
  await texts.evaluateAll((elements: HTMLElement[], fontScale) => {
    for (const element of elements) {
      const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
      element.dataset.scaled = 'true';
      if (fontFamily !== 'Ionicons') {
        element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
      }
    }
  }, FONT_SCALE);
  await captureScreen(app, `large-text-${name}`);
}

test('Tabs and store with large text', async ({app}) => {
  await captureWithLargeText(app, 'reshoot');
  await app.selectTabs('Prints');
  await captureWithLargeText(app, 'prints');
  await app.selectTabs('Me');
  await captureWithLargeText(app, 'me');
  await app.tapButton('Buy credits');
  await expect(app.getButton(/^Buy \d+/)).toBeVisible();
  await captureWithLargeText(app, 'store');
});

test('Camera and Editor with large text', async ({app}) => {
  await app.tapButton(/^Paparazzi Night Out/);
  await app.tapButton('Camera');
  await expect(app.getButton('Take photo')).toBeEnabled();
  await captureWithLargeText(app, 'camera');
  await app.tapButton('Take photo');
  await expect(app.getCanvas()).toBeVisible();
  await captureWithLargeText(app, 'editor-queued');
  await app.tapButton(/^Apply/);
  await expect(app.getButton('Allow')).toBeEnabled();
  await captureWithLargeText(app, 'consent');
  await app.tapButton('Not now');
  await app.selectTabs('Finish', 'Adjust');
  await captureWithLargeText(app, 'editor-adjust');
  await app.tapAndReceiveImage('Save');
  await expect(app.getButton('Done')).toBeVisible();
  await captureWithLargeText(app, 'editor-saved');
});
