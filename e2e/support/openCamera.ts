import type {AppDriver} from './AppDriver';

/** Goes from the Re-shoot tab to the Camera, with `aestheticName` selected if it is given. */
export async function openCamera(app: AppDriver, aestheticName?: string): Promise<void> {
  await app.tapButton(aestheticName ? new RegExp(`^${aestheticName}`) : 'Free tools');
  await app.tapButton('Camera');
}
