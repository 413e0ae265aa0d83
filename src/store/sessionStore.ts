import {v4 as createRandomUuid} from 'uuid';
import {z} from 'zod';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {loadPersistedStore, type PersistedStore} from './persistedStore';

const sessionSchema = z.object({
  deviceId: z.string(),
  account: z.object({userId: z.string(), email: z.string(), token: z.string()}).nullable(),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionStore = PersistedStore<Session>;

export function loadSessionStore(storage: KeyValueStorage): Promise<SessionStore> {
  return loadPersistedStore(storage, 'session', sessionSchema, {
    deviceId: createRandomUuid(),
    account: null,
  });
}

/** Returns the id of whoever owns the credits: the account, or else the device. */
export function getOwnerId(session: Session): string {
  return session.account?.userId ?? session.deviceId;
}

export function getCredentialHeaders({deviceId, account}: Session): Record<string, string> {
  return {'X-Device-Id': deviceId, ...(account && {Authorization: `Bearer ${account.token}`})};
}
