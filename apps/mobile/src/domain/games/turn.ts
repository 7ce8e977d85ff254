const MAX_WRONG_ANSWER_COUNT = 2;

/** The learner's answers to one question. */
export interface Turn {
  status: 'open' | 'solved' | 'revealed';
  wrongAnswers: readonly string[];
}

export const NEW_TURN: Turn = { status: 'open', wrongAnswers: [] };

/** The first wrong answer leaves the turn open for a hint, and the second reveals the answer. A repeat is ignored. */
export function applyAnswer(turn: Turn, answer: string, isCorrect: boolean): Turn {
  if (turn.status !== 'open' || turn.wrongAnswers.includes(answer)) return turn;
  if (isCorrect) return { ...turn, status: 'solved' };
  const wrongAnswers = [...turn.wrongAnswers, answer];
  return { status: wrongAnswers.length < MAX_WRONG_ANSWER_COUNT ? 'open' : 'revealed', wrongAnswers };
}
