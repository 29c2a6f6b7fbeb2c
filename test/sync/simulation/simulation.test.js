import { runSimulation } from './runSimulation';

// A longer run: SYNC_SEED_COUNT=2000 npx jest test/sync/simulation
const { SYNC_FIRST_SEED = 1, SYNC_SEED_COUNT = 50 } = process.env;

const seeds = Array.from(
  { length: Number(SYNC_SEED_COUNT) },
  (_, index) => Number(SYNC_FIRST_SEED) + index,
);

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});

afterAll(() => {
  jest.useRealTimers();
});

test.each(seeds)('seed %d violates no guarantee', async seed => {
  expect(await runSimulation(seed)).toEqual([]);
});
