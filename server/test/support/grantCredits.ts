import {randomUUID} from 'node:crypto';
import {getDeviceOwner} from '../../src/owners/service.js';
import {creditPurchase} from '../../src/purchases/service.js';
import type {FakeDependencies} from '../fakes/fakeDependencies.js';

export type PackSize = 20 | 60 | 150;

/** Credits a pack without HTTP, so it also works on the database of a production process. */
export async function grantCredits(
  dependencies: FakeDependencies,
  deviceId: string,
  packSize: PackSize,
): Promise<void> {
  const packId = `credits_${packSize}` as const;
  const receipt = `test:${packId}:${randomUUID()}`;
  await creditPurchase(dependencies, getDeviceOwner(deviceId), {
    store: 'app_store',
    packId,
    receipt,
  });
}
