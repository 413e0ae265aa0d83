import {z} from 'zod/v3';
import {readStoredState, type StateServices} from '../store/persistedStore';

const STORAGE_KEY = 'approvalRequests';
/** Apple discards an unanswered Ask to Buy request after 24 hours, and reports no refusal. */
const REQUEST_LIFETIME_MS = 24 * 3_600_000;

const requestsSchema = z.array(z.object({packId: z.string(), requestedAtMs: z.number()}));

type ApprovalRequest = z.infer<typeof requestsSchema>[number];

/** Returns the App Store purchases that may still be approved. StoreKit does not list them. */
export async function listApprovalRequests(services: StateServices): Promise<ApprovalRequest[]> {
  const requests = (await readStoredState(services, STORAGE_KEY, requestsSchema)) ?? [];
  return requests.filter(({requestedAtMs}) => Date.now() - requestedAtMs < REQUEST_LIFETIME_MS);
}

/** Replaces an earlier request for the same pack. */
export async function addApprovalRequest(services: StateServices, packId: string): Promise<void> {
  const others = (await listApprovalRequests(services)).filter(
    request => request.packId !== packId,
  );
  await services.keyValueStorage.setItem(
    STORAGE_KEY,
    JSON.stringify([...others, {packId, requestedAtMs: Date.now()}]),
  );
}

export async function removeApprovalRequests(
  services: StateServices,
  packIds: string[],
): Promise<void> {
  const requests = await listApprovalRequests(services);
  const remaining = requests.filter(({packId}) => !packIds.includes(packId));
  if (remaining.length < requests.length) {
    await services.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(remaining));
  }
}
