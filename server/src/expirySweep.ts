import {deleteExpiredCodes} from './accounts/codeRepository.js';
import {expireJobs} from './aiJobs/transitions.js';
import type {Dependencies} from './dependencies.js';
import {startPolling} from './polling.js';
import type {Stoppable} from './shutdown.js';

const SWEEP_INTERVAL_MS = 2000;

/** Runs in each API process, so that deadlines and retention hold while every worker is down. */
export function startExpirySweep(dependencies: Dependencies): Stoppable {
  const {pool, logger} = dependencies;
  return startPolling(logger.child({poll: 'expiry_sweep'}), SWEEP_INTERVAL_MS, async () => {
    await expireJobs(dependencies);
    await deleteExpiredCodes(pool);
  });
}
