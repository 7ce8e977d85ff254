import { LEVELS } from '@mynah/shared';
import fc from 'fast-check';

export const HEADWORDS = ['advice', 'borrow', 'habit', 'heavy', 'promise', 'quiet', 'ticket', 'tired'];

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const DAY_MS = 86_400_000;

const deviceIndexArbitrary = fc.nat(DEVICE_COUNT - 1);

/** An edit of a word that is not saved on its device saves the word. */
const editArbitrary = fc.record({
  action: fc.constantFrom('rate', 'rate', 'unsave', 'unsave', 'setLevel'),
  headword: fc.constantFrom(...HEADWORDS),
  level: fc.constantFrom(...LEVELS),
});

const requestArbitrary = fc.record({
  outcome: fc.constantFrom('delivered', 'delivered', 'delivered', 'requestLost', 'responseLost'),
  /** Made while the response is in transit. */
  concurrentEdit: fc.option(editArbitrary, { freq: 2 }),
});

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      deviceIndex: deviceIndexArbitrary,
      edit: editArbitrary,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      /** These devices sync at the same time. */
      deviceIndexes: fc.uniqueArray(deviceIndexArbitrary, { minLength: 1, maxLength: 2 }),
      requests: fc.array(requestArbitrary, { maxLength: 4 }),
      writeCountBeforeRestart: fc.option(fc.nat(6), { freq: 2 }),
    }),
  },
);

const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(-DAY_MS, -20_000, 0, 20_000, DAY_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  /** Other cards on each device. About one shard's worth, so that a word's duplicates fall in different shards. */
  paddingCardCount: fc.integer({ min: 24, max: 32 }),
  pageSize: fc.constantFrom(2, 10, 500),
  steps: fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
});

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;
export type Scenario = ValueOf<typeof scenarioArbitrary>;
export type PlannedEdit = ValueOf<typeof editArbitrary>;
export type PlannedRequest = ValueOf<typeof requestArbitrary>;

export function generateScenario(seed: number): Scenario {
  return fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true })[0]!;
}
