import type { Card } from '@mynah/shared';
import { createStore } from 'zustand/vanilla';
import { buildReviewQueue } from '@/domain/review/buildReviewQueue';
import { isCardDue } from '@/domain/review/isCardDue';
import { type Rating, scheduleCard } from '@/domain/review/scheduleCard';
import { type MistakeResult, scheduleMistake } from '@/domain/review/scheduleMistake';
import type { Clock } from '@/services/Clock';
import type { CardStore } from './cardStore';
import type { ReadonlyStore } from './persistedStore';

/** A stored rating or retype. */
interface ReviewAnswer {
  queueIndex: number;
  previousCard: Card;
  card: Card;
}

interface ReviewSessionState {
  /** The cards that were due when the session started. */
  queue: readonly Card[];
  /** The index of the current card. It equals `queue.length` after the last one. */
  queueIndex: number;
  answers: readonly ReviewAnswer[];
}

/** One pass through the due cards. A card takes one answer, and calls during a write are ignored. */
export interface ReviewSession extends ReadonlyStore<ReviewSessionState> {
  /** Resolves with true once the current word card's rating is stored, and with false if it was ignored. */
  rateWord(rating: Rating): Promise<boolean>;
  /** Like `rateWord`, for a mistake card. */
  answerMistake(result: MistakeResult): Promise<boolean>;
  /** Advances if `cardId` is the current card's. A card without an answer stays due. */
  advancePastCard(cardId: string): void;
  /** Restores the card of the last answer and returns to it, if that answer is a rating. */
  undoRating(): Promise<void>;
}

export function createReviewSession(cardStore: CardStore, clock: Clock): ReviewSession {
  const queue = buildReviewQueue(cardStore.listCards(), clock.getNow());
  const { setState, ...store } = createStore<ReviewSessionState>(() => ({
    queue,
    queueIndex: 0,
    answers: [],
  }));
  let isWriting = false;

  async function writeCard(cardId: string, computeCard: (card: Card) => Card): Promise<void> {
    isWriting = true;
    try {
      await cardStore.editCard(cardId, computeCard);
    } finally {
      isWriting = false;
    }
  }

  async function storeAnswer(computeCard: (card: Card) => Card): Promise<boolean> {
    const { queueIndex, answers } = store.getState();
    const queuedCard = queue[queueIndex];
    if (isWriting || !queuedCard || answers.at(-1)?.queueIndex === queueIndex) return false;
    const answer = { queueIndex, previousCard: queuedCard, card: queuedCard };
    await writeCard(queuedCard.id, (latestCard) => {
      answer.previousCard = latestCard;
      answer.card = computeCard(latestCard);
      return answer.card;
    });
    setState({ answers: [...answers, answer] });
    return true;
  }

  /** A sync can rate or delete a card while it waits in the queue. */
  function isStillDue({ id }: Card): boolean {
    const card = cardStore.findCard(id);
    return card !== undefined && isCardDue(card, clock.getNow());
  }

  return {
    ...store,

    rateWord: (rating) =>
      storeAnswer((card) => (card.type === 'word' ? scheduleCard(card, rating, clock.getNow()) : card)),

    answerMistake: (result) =>
      storeAnswer((card) => (card.type === 'mistake' ? scheduleMistake(card, result, clock.getNow()) : card)),

    advancePastCard(cardId) {
      const { queueIndex } = store.getState();
      if (isWriting || queue[queueIndex]?.id !== cardId) return;
      const nextIndex = queue.findIndex((card, index) => index > queueIndex && isStillDue(card));
      setState({ queueIndex: nextIndex === -1 ? queue.length : nextIndex });
    },

    async undoRating() {
      const { queueIndex, answers } = store.getState();
      const answer = answers.at(-1);
      // A card that is rated and still current is in its exit animation, which ends by advancing.
      if (isWriting || answer?.card.type !== 'word' || answer.queueIndex === queueIndex) return;
      await writeCard(answer.card.id, ({ deleted }) => ({ ...answer.previousCard, deleted }));
      setState({ queueIndex: answer.queueIndex, answers: answers.slice(0, -1) });
    },
  };
}
