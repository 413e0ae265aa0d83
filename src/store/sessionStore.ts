import {v4 as createRandomUuid} from 'uuid';
import {z} from 'zod/v3';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {createPersistedStore, type PersistedStore} from './persistedStore';

const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  token: z.string(),
  /** True until the server confirms that the device's credits and jobs are in the account. */
  isMergePending: z.boolean().optional(),
  /** Set while the server may have deleted the account without its response arriving. */
  pendingDeletion: z.object({shouldDeleteProjects: z.boolean()}).optional(),
});

const sessionSchema = z.object({
  deviceId: z.string(),
  /** Identifies the device's purchases. A merge gives it to the account, so sign-out removes it. */
  deviceBuyerId: z.string().optional(),
  account: accountSchema.nullable(),
});

type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionStore = PersistedStore<Session>;

/**
 * Creates and stores the device id on the first launch. Rejects when the stored session is
 * unreadable, because a new one would replace the device id that owns the user's credits.
 */
export async function loadSessionStore(storage: KeyValueStorage): Promise<SessionStore> {
  const json = await storage.getItem('session');
  const session: Session =
    json === null
      ? {deviceId: createRandomUuid(), account: null}
      : sessionSchema.parse(JSON.parse(json));
  const store = createPersistedStore(storage, 'session', session, {...session, account: null});
  if (json === null) {
    await store.saveState(session);
  }
  return store;
}

/** Does nothing when the session of `token` has ended. */
export async function updateAccount(
  store: SessionStore,
  token: string,
  changes: Partial<Account>,
): Promise<void> {
  const {account} = store.getState();
  if (account?.token === token) {
    await store.saveState({account: {...account, ...changes}});
  }
}

/** Returns the id of whoever owns the credits: the account, or else the device. */
export function getOwnerId(session: Session): string {
  return session.account?.userId ?? session.deviceId;
}

export function getCredentialHeaders({deviceId, account}: Session): Record<string, string> {
  return {'X-Device-Id': deviceId, ...(account && {Authorization: `Bearer ${account.token}`})};
}
