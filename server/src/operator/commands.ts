import type {Console} from 'node:console';
import {Command, InvalidArgumentError} from 'commander';
import {findUserIdByEmail} from '../accounts/repository.js';
import {emailSchema} from '../accounts/schemas.js';
import {ConfigError} from '../config.js';
import {getBalance, insertEntry} from '../credits/repository.js';
import {withTransaction, type Pool} from '../db/pool.js';
import {lockOwnerRow, setOwnerBlocked} from '../owners/repository.js';
import {findOwnerIdBySupportId, formatSupportId} from '../owners/supportId.js';
import {findOwnerIdByOrderId} from '../purchases/repository.js';
import {getOwnerStatus, listHistory, listReports, setPaused} from './repository.js';

const OWNER_DESCRIPTION = 'an email address, a support id or a store order id';
/** Bounds the effect of a mistyped count. Repeat the command for a larger total. */
const MAX_COUNT = 1000;

function parseCount(text: string): number {
  const count = Number(text);
  if (!Number.isInteger(count) || count < 1 || count > MAX_COUNT) {
    throw new InvalidArgumentError(`It must be a whole number from 1 to ${MAX_COUNT}.`);
  }
  return count;
}

function parseNote(text: string): string {
  if (!text.trim()) {
    throw new InvalidArgumentError('It must not be blank.');
  }
  return text.trim();
}

async function getOwnerId(pool: Pool, identifier: string): Promise<string> {
  const email = emailSchema.safeParse(identifier).data;
  const ownerId = email
    ? await findUserIdByEmail(pool, email)
    : ((await findOwnerIdBySupportId(pool, identifier)) ??
      (await findOwnerIdByOrderId(pool, identifier)));
  if (!ownerId) {
    throw new ConfigError(
      `No owner has the email address, support id or order id "${identifier}".`,
    );
  }
  return ownerId;
}

/** `getPool` is called only when a command runs, so that `--help` needs no database. */
export function createOperatorProgram(getPool: () => Promise<Pool>, output: Console): Command {
  const program = new Command('operator').description(
    'Support tasks on the database at DATABASE_URL.',
  );

  /** Applies `updateOwner` to the owner that `identifier` names, and prints the owner's state. */
  async function runOnOwner(
    identifier: string,
    updateOwner?: (pool: Pool, ownerId: string) => Promise<void>,
  ): Promise<void> {
    const pool = await getPool();
    const ownerId = await getOwnerId(pool, identifier);
    await updateOwner?.(pool, ownerId);
    const {email, isBlocked, unrefundedCreditCount} = await getOwnerStatus(pool, ownerId);
    output.log(`Support id: ${formatSupportId(ownerId)}`);
    output.log(`Account: ${email ?? 'none (a device)'}`);
    output.log(`Balance: ${await getBalance(pool, ownerId)}`);
    output.log(`Blocked: ${isBlocked ? 'yes' : 'no'}`);
    output.log(`Credits charged beyond the refund limit: ${unrefundedCreditCount}`);
    output.table(await listHistory(pool, ownerId));
  }

  program
    .command('lookup')
    .description("show an owner's balance and latest ledger entries")
    .argument('<owner>', OWNER_DESCRIPTION)
    .action((identifier: string) => runOnOwner(identifier));

  program
    .command('return-credits')
    .description('add credits, which Credit history shows as a refund')
    .argument('<owner>', OWNER_DESCRIPTION)
    .argument('<count>', 'the number of credits', parseCount)
    .requiredOption('--note <text>', 'the reason, which the user does not see', parseNote)
    .action((identifier: string, delta: number, {note}: {note: string}) =>
      runOnOwner(identifier, (pool, ownerId) =>
        withTransaction(pool, async transaction => {
          await lockOwnerRow(transaction, ownerId);
          await insertEntry(transaction, {ownerId, delta, reason: 'refund', note});
        }),
      ),
    );

  program
    .command('block')
    .description("refuse an owner's new AI edits")
    .argument('<owner>', OWNER_DESCRIPTION)
    .action((identifier: string) =>
      runOnOwner(identifier, (pool, ownerId) => setOwnerBlocked(pool, ownerId, true)),
    );

  program
    .command('unblock')
    .description("accept an owner's AI edits again")
    .argument('<owner>', OWNER_DESCRIPTION)
    .action((identifier: string) =>
      runOnOwner(identifier, (pool, ownerId) => setOwnerBlocked(pool, ownerId, false)),
    );

  program
    .command('reports')
    .description('list the results that users reported, newest first')
    .option('--days <count>', 'how far back to list', parseCount, 30)
    .action(async ({days}: {days: number}) => {
      const reports = await listReports(await getPool(), days);
      output.log(`Reports in the last ${days} days: ${reports.length}`);
      output.table(
        reports.map(({ownerId, ...row}) => ({...row, supportId: formatSupportId(ownerId)})),
      );
    });

  program
    .command('pause')
    .description('refuse all new AI edits; accepted jobs still finish')
    .action(async () => {
      await setPaused(await getPool(), true);
      output.log('AI edits are paused.');
    });

  program
    .command('resume')
    .description('accept AI edits again')
    .action(async () => {
      await setPaused(await getPool(), false);
      output.log('AI edits are accepted.');
    });

  return program;
}
