import {test} from './fixtures';

const AESTHETIC_BY_ENTRY_POINT = {'Free tools': undefined, 'a look card': 'Quiet Luxury'};

/** Declares the tests once for each way into the Editor. */
export function describeEntryPoints(declareTests: () => void): void {
  for (const [entryPoint, aestheticName] of Object.entries(AESTHETIC_BY_ENTRY_POINT)) {
    test.describe(`from ${entryPoint}`, () => {
      test.use({aestheticName});
      declareTests();
    });
  }
}
