import type { Card } from '@mynah/shared';
import { generateScenario, HEADWORDS } from './generateScenario';
import { type RecordedEdit, runScenario } from './runScenario';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

const indexById = (cards: readonly Card[]) => Object.fromEntries(cards.map((card) => [card.id, card]));

/** Whether `unsave` is newer than `edit` of the same card, or was made on a device that had received `edit`. */
function supersedesEdit(unsave: RecordedEdit, { card }: RecordedEdit) {
  return [unsave.card, ...unsave.knownCards.filter(({ deleted }) => deleted)].some(
    ({ id, updatedAt }) => id === card.id && updatedAt > card.updatedAt,
  );
}

let result: Awaited<ReturnType<typeof runScenario>>;

describe.each(SEEDS)('three devices, seed %i', (seed) => {
  const scenario = generateScenario(seed);
  beforeAll(async () => {
    // No timer fires, so the scenario alone decides when a device syncs.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    result = await runScenario(scenario);
  });

  const listSavedHeadwords = () =>
    result.server
      .listCards()
      .filter((card) => !card.deleted)
      .map((card) => card.headword);
  const listEdits = (headword: string, deleted: boolean) =>
    result.edits.filter(({ card }) => card.headword === headword && card.deleted === deleted);

  it('converge on the server’s cards and profile', () => {
    for (const { app } of result.devices) {
      expect(indexById(app.cardRepository.listRecords().map(({ card }) => card))).toEqual(
        indexById(result.server.listCards()),
      );
      expect(app.profileStore.getState()).toEqual(result.server.getAccount().profile);
      expect(app.accountStore.countUnsentEdits()).toBe(0);
    }
  });

  it('end with no duplicate word', () => {
    expect(listSavedHeadwords()).toEqual([...new Set(listSavedHeadwords())]);
  });

  it('keep every word whose newest edit is a save or a rating', () => {
    const expectedHeadwords = HEADWORDS.filter((headword) =>
      listEdits(headword, false).some((edit) =>
        listEdits(headword, true).every((unsave) => unsave.card.updatedAt < edit.card.updatedAt),
      ),
    );

    expect(listSavedHeadwords()).toEqual(expect.arrayContaining(expectedHeadwords));
  });

  it('keep every word that was saved on all of them and never edited', () => {
    const paddingHeadwords = listSavedHeadwords().filter((headword) => !HEADWORDS.includes(headword!));

    expect(paddingHeadwords).toHaveLength(scenario.paddingCardCount);
  });

  it('undo no unsave with older data', () => {
    const unsavedHeadwords = HEADWORDS.filter((headword) =>
      listEdits(headword, true).some((unsave) =>
        listEdits(headword, false).every((edit) => supersedesEdit(unsave, edit)),
      ),
    );

    expect(unsavedHeadwords.filter((headword) => listSavedHeadwords().includes(headword))).toEqual([]);
  });
});
