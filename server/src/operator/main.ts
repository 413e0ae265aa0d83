import {configSchema, parseEnvironment} from '../config.js';
import {createPool, QUERY_TIMEOUT_MS, rejectConnection, type Pool} from '../db/pool.js';
import {createLogger} from '../logger.js';
import {exitWithError} from '../startup.js';
import {createOperatorProgram} from './commands.js';

let pool: Pool | undefined;

/** Does not migrate: a support task must not change the schema under a running server. */
async function connectDatabase(): Promise<Pool> {
  const {DATABASE_URL} = parseEnvironment(configSchema.pick({DATABASE_URL: true}), process.env);
  const options = {poolSize: 1, queryTimeoutMs: QUERY_TIMEOUT_MS};
  pool = createPool(DATABASE_URL, createLogger('warn'), options);
  (await pool.connect().catch(rejectConnection)).release();
  return pool;
}

try {
  await createOperatorProgram(connectDatabase, console).parseAsync();
  await pool?.end();
} catch (error) {
  exitWithError(error);
}
