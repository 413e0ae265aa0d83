import sharp from 'sharp';
import {ContractClient, type ContractTarget} from '../../server/test/contract/contractClient';
import {JOB_CONTRACT_CASES} from '../../server/test/contract/jobContract';
import {FakeJobApi} from '../support/FakeJobApi';
import {FakeServer} from '../support/FakeServer';

async function createTarget(): Promise<ContractTarget> {
  const server = new FakeServer();
  const jobApi = new FakeJobApi(server);
  server.balance = 20;
  const jpeg = await sharp({create: {width: 8, height: 6, channels: 3, background: 'gray'}})
    .jpeg()
    .toBuffer();
  return {
    image: await new Response(jpeg).blob(),
    sendRequest: (path, init) => server.handleRequest(new Request(`http://127.0.0.1${path}`, init)),
    setNextOutcome: outcome => jobApi.queueOutcomes(outcome),
    // The fake's model has answered by the time that the job is created.
    waitForModel: async () => {},
    async passDeadline() {
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 90_000);
    },
    expireResults: async jobIds => jobIds.forEach(jobId => jobApi.expireResult(jobId)),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('FakeJobApi follows the contract of the server', () => {
  it.each(JOB_CONTRACT_CASES)('$title', async ({run}) => {
    await run(new ContractClient(await createTarget()), expect);
  });
});
