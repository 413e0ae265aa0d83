import {createHash} from 'node:crypto';
import {expect} from '@playwright/test';
import type {AppDriver} from './AppDriver';
import {takeStableScreenshot} from './captureScreen';
import {dragFinger, getPointIn} from './touch';

const SLIDER_THUMB_SIZE = 26;
const SAMPLED_EDGE = 120;

/** The user's actions in the Editor. */
export class EditorDriver {
  private readonly app: AppDriver;

  constructor(app: AppDriver) {
    this.app = app;
  }

  /** Returns a hash of the centre of the canvas, once it has stopped changing. */
  async getCanvasHash(): Promise<string> {
    const {x, y} = await getPointIn(this.app.getCanvas());
    const clip = {
      x: x - SAMPLED_EDGE / 2,
      y: y - SAMPLED_EDGE / 2,
      width: SAMPLED_EDGE,
      height: SAMPLED_EDGE,
    };
    return createHash('sha1')
      .update(await takeStableScreenshot(this.app.page, clip))
      .digest('hex');
  }

  async expectCanvasHash(expectedHash: string): Promise<void> {
    await expect.poll(() => this.getCanvasHash()).toBe(expectedHash);
  }

  /** Waits until the canvas differs from `previousHash`, and returns its new hash. */
  async waitForCanvasChange(previousHash: string): Promise<string> {
    await expect.poll(() => this.getCanvasHash()).not.toBe(previousHash);
    return this.getCanvasHash();
  }

  /** Drags one of the four Adjust sliders from its centre. */
  async dragSlider(name: string, value: number, beforeLift?: () => Promise<void>): Promise<void> {
    await this.app.selectTabs('Finish', 'Adjust', name);
    const slider = this.app.root.getByRole('slider', {name});
    const halfTrackWidth = ((await slider.boundingBox())!.width - SLIDER_THUMB_SIZE) / 2;
    const center = await getPointIn(slider);
    await dragFinger(
      this.app.page,
      center,
      {...center, x: center.x + (halfTrackWidth * value) / 100},
      beforeLift,
    );
    await expect(slider).toHaveAttribute('aria-valuenow', String(value));
  }

  /** Taps a tile of the Finish group. */
  async applyFreeEdit(toolName: string, tileName: string): Promise<void> {
    await this.app.selectTabs('Finish', toolName);
    await this.app.tapButton(tileName);
  }

  /** Taps a tile of the Re-shoot group. */
  async tapAiEdit(toolName: 'Aesthetics' | 'Scene' | 'Portrait', editName: string): Promise<void> {
    await this.app.selectTabs('Re-shoot', toolName);
    await this.app.tapButton(new RegExp(`^${editName}, `));
  }

  /** Taps a tile of the Re-shoot group, and then Apply. */
  async applyAiEdit(
    toolName: 'Aesthetics' | 'Scene' | 'Portrait',
    editName: string,
  ): Promise<void> {
    await this.tapAiEdit(toolName, editName);
    await this.app.tapButton(new RegExp(`^Apply ${editName}`));
  }

  async waitForAiResult(): Promise<void> {
    await expect(this.app.getButton(/^New take /)).toBeVisible();
  }

  /** Switches AI sharing on in Me, and returns to the Re-shoot tab. */
  async grantConsentInMe(): Promise<void> {
    await this.app.selectTabs('Me');
    await this.app.root.getByRole('switch', {name: 'AI sharing'}).click();
    await this.app.tapButton('Allow');
    await this.app.selectTabs('Re-shoot');
  }
}
