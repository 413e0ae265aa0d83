import type {Transaction} from '../db/pool.js';

export interface TaskPayloads {
  run_ai_job: {jobId: string};
  acknowledge_play_purchase: {purchaseToken: string};
}

/** The task becomes visible to workers when `transaction` commits, and is retried if it throws. */
export async function enqueueTask<TaskName extends keyof TaskPayloads>(
  transaction: Transaction,
  taskName: TaskName,
  payload: TaskPayloads[TaskName],
): Promise<void> {
  await transaction.query('SELECT FROM graphile_worker.add_job($1, $2)', [taskName, payload]);
}
