import {Semaphore, withTimeout} from 'async-mutex';
import type {Response} from 'express';
import {HttpError} from '../http/httpError.js';
import {TRANSFER_TIMEOUT_MS} from '../http/httpServer.js';

const MEBIBYTE = 1024 * 1024;
const PROCESS_BUDGET_MIB = 48;
/** Holds the largest upload, and leaves most of the process's budget to other owners. */
const OWNER_BUDGET_MIB = 12;
const WAIT_TIMEOUT_MS = 10_000;
const RETRY_AFTER_SECONDS = 5;

interface Transfer {
  ownerId: string;
  byteCount: number;
  response: Response;
}

function runWithinBudget(
  budget: Semaphore,
  sizeMib: number,
  runTransfer: () => Promise<void>,
): Promise<void> {
  const message = `no memory for a transfer of ${sizeMib} MiB within ${WAIT_TIMEOUT_MS} ms`;
  const timeoutError = new HttpError(503, 'server_busy', message, RETRY_AFTER_SECONDS);
  return withTimeout(budget, WAIT_TIMEOUT_MS, timeoutError).runExclusive(runTransfer, sizeMib);
}

async function runWhileConnected(
  response: Response,
  runTransfer: () => Promise<void>,
): Promise<void> {
  const {socket} = response.req;
  // A connection that closed during the wait emits no more events, so its transfer would not end.
  if (socket.destroyed) {
    return;
  }
  const timer = setTimeout(() => socket.destroy(), TRANSFER_TIMEOUT_MS);
  await runTransfer().finally(() => clearTimeout(timer));
}

/** Bounds the image bytes that uploads and downloads hold in this process at one time. */
export class TransferLimiter {
  private readonly processBudget = new Semaphore(PROCESS_BUDGET_MIB);
  private readonly budgetByOwnerId = new Map<string, Semaphore>();

  /** Calls `runTransfer` once `byteCount` fits both budgets. Throws a 503 if that takes too long. */
  async run(
    {ownerId, byteCount, response}: Transfer,
    runTransfer: () => Promise<void>,
  ): Promise<void> {
    const sizeMib = Math.min(OWNER_BUDGET_MIB, Math.max(1, Math.ceil(byteCount / MEBIBYTE)));
    const ownerBudget = this.budgetByOwnerId.get(ownerId) ?? new Semaphore(OWNER_BUDGET_MIB);
    this.budgetByOwnerId.set(ownerId, ownerBudget);
    try {
      await runWithinBudget(ownerBudget, sizeMib, () =>
        runWithinBudget(this.processBudget, sizeMib, () =>
          runWhileConnected(response, runTransfer),
        ),
      );
    } finally {
      if (ownerBudget.getValue() === OWNER_BUDGET_MIB) {
        this.budgetByOwnerId.delete(ownerId);
      }
    }
  }
}
