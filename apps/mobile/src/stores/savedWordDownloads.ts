import type { Card, WordCard } from '@mynah/shared';
import { isCardDue } from '@/domain/review/isCardDue';
import { compareTimestamps } from '@/domain/timestamps';
import type { AppServices } from '@/services/AppServices';
import type { CoreRuntime } from './coreRuntime';

const BATCH_SIZE = 25;
/** Leaves the JavaScript thread to the interface between batches. */
const BATCH_INTERVAL_MS = 100;
/** With this many failures the API is probably down, so the queue stops advancing by itself. */
const MAX_FAILURE_COUNT = BATCH_SIZE;

interface Dependencies extends Pick<
  CoreRuntime,
  'addCleanup' | 'cardRepository' | 'cardStore' | 'deviceStore'
> {
  services: Pick<AppServices, 'clock'>;
}

/** Stores what is missing for `headwords`, and resolves with those that failed. Never rejects. */
type DownloadWords = (headwords: readonly string[]) => Promise<readonly string[]>;

/**
 * Passes the headword of every live word card to `downloadWords`, in batches, due cards first: all cards
 * after launch, and then only the cards of each write. Failures are retried on reconnection or foreground.
 */
export function startSavedWordDownloads(
  { cardRepository, cardStore, deviceStore, services, addCleanup }: Dependencies,
  downloadWords: DownloadWords,
): void {
  // Stacks, so that a word that was just saved does not wait behind a large import.
  const dueCards: WordCard[] = [];
  const laterCards: WordCard[] = [];
  const failedCards: WordCard[] = [];
  /** Set from scheduling a batch until that batch ends. */
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleBatch(delayMs: number): void {
    const hasCards = dueCards.length + laterCards.length > 0;
    if (isStopped || batchTimer !== undefined || !hasCards || !deviceStore.getState().isOnline) return;
    batchTimer = setTimeout(() => void runBatch(), delayMs);
  }

  async function runBatch(): Promise<void> {
    const cards: WordCard[] = [];
    while (cards.length < BATCH_SIZE) {
      const card = dueCards.pop() ?? laterCards.pop();
      if (!card) break;
      cards.push(card);
    }
    const failedHeadwords = await downloadWords(cards.map(({ headword }) => headword));
    failedCards.push(...cards.filter(({ headword }) => failedHeadwords.includes(headword)));
    batchTimer = undefined;
    if (failedCards.length < MAX_FAILURE_COUNT) scheduleBatch(BATCH_INTERVAL_MS);
  }

  function enqueueCards(cards: readonly Card[]): void {
    const now = services.clock.getNow();
    const latestFirst = cards
      .filter((card): card is WordCard => card.type === 'word' && !card.deleted)
      .sort((first, second) => compareTimestamps(second.due, first.due));
    for (const card of latestFirst) (isCardDue(card, now) ? dueCards : laterCards).push(card);
    scheduleBatch(0);
  }

  const launchTimer = setTimeout(() => enqueueCards(cardStore.listCards()), 0);
  addCleanup(cardRepository.subscribe((records) => enqueueCards(records.map(({ card }) => card))));
  addCleanup(deviceStore.subscribeToResume(() => enqueueCards(failedCards.splice(0))));
  addCleanup(() => {
    isStopped = true;
    clearTimeout(launchTimer);
    clearTimeout(batchTimer);
  });
}
