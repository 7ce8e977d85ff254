import { applyAnswer, NEW_TURN } from './turn';

const HINTED_TURN = applyAnswer(NEW_TURN, 'first', false);

it('stays open after one wrong answer', () => {
  expect(HINTED_TURN.status).toBe('open');
});

it('reveals the answer after a second wrong answer', () => {
  expect(applyAnswer(HINTED_TURN, 'second', false).status).toBe('revealed');
});

it('ignores a repeat of the same wrong answer', () => {
  expect(applyAnswer(HINTED_TURN, 'first', false)).toBe(HINTED_TURN);
});

it('accepts the right answer after a hint', () => {
  expect(applyAnswer(HINTED_TURN, 'second', true).status).toBe('solved');
});
