import {z} from 'zod/v3';
import type {KeyValueStorage} from '../services/KeyValueStorage';

const STORAGE_KEY = 'approvalRequests';
/** Apple discards an unanswered Ask to Buy request after 24 hours, and reports no refusal. */
const REQUEST_LIFETIME_MS = 24 * 3_600_000;

const requestsSchema = z.array(z.object({packId: z.string(), requestedAtMs: z.number()}));

type ApprovalRequest = z.infer<typeof requestsSchema>[number];

/** Returns the App Store purchases that may still be approved. StoreKit does not list them. */
export async function listApprovalRequests(storage: KeyValueStorage): Promise<ApprovalRequest[]> {
  const requests = requestsSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'));
  return requests.filter(({requestedAtMs}) => Date.now() - requestedAtMs < REQUEST_LIFETIME_MS);
}

/** Replaces an earlier request for the same pack. */
export async function addApprovalRequest(storage: KeyValueStorage, packId: string): Promise<void> {
  const others = (await listApprovalRequests(storage)).filter(request => request.packId !== packId);
  await storage.setItem(
    STORAGE_KEY,
    JSON.stringify([...others, {packId, requestedAtMs: Date.now()}]),
  );
}

export async function removeApprovalRequests(
  storage: KeyValueStorage,
  packIds: string[],
): Promise<void> {
  const requests = await listApprovalRequests(storage);
  const remaining = requests.filter(({packId}) => !packIds.includes(packId));
  if (remaining.length < requests.length) {
    await storage.setItem(STORAGE_KEY, JSON.stringify(remaining));
  }
}
