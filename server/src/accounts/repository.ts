import type {Queryable} from '../db/pool.js';
import type {Account} from './schemas.js';

export async function findUserIdByEmail(db: Queryable, email: string): Promise<string | undefined> {
  const {rows} = await db.query<{id: string}>('SELECT id FROM accounts WHERE email = $1', [email]);
  return rows[0]?.id;
}

export async function findAccountByTokenHash(
  db: Queryable,
  tokenHash: string,
): Promise<Account | undefined> {
  const {rows} = await db.query<Account>({
    name: 'find_account_by_token_hash',
    text: `SELECT accounts.id AS "userId", accounts.email
           FROM sessions JOIN accounts ON accounts.id = sessions.account_id
           WHERE sessions.token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0];
}

export async function insertAccount(db: Queryable, {userId, email}: Account): Promise<void> {
  await db.query('INSERT INTO accounts (id, email) VALUES ($1, $2)', [userId, email]);
}

export async function insertSession(
  db: Queryable,
  tokenHash: string,
  userId: string,
): Promise<void> {
  await db.query('INSERT INTO sessions (token_hash, account_id) VALUES ($1, $2)', [
    tokenHash,
    userId,
  ]);
}

export async function deleteSession(db: Queryable, tokenHash: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
