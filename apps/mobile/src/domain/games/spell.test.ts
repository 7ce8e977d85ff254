import { isSpellingCorrect, maskLetters } from './spell';

it.each([
  ['Ticket ', 'ticket'],
  ['ticket. ', 'ticket'],
  ['ｔｉｃｋｅｔ', 'ticket'],
  ['o’clock', "o'clock"],
  ['part time', 'part-time'],
  ['in  a hurry', 'in a hurry'],
  ['café', 'cafe'],
  ['colour', 'color'],
  ['analyze', 'analyse'],
  ['in favour of', 'in favor of'],
])('accepts %j for %j', (input, headword) => {
  expect(isSpellingCorrect(input, headword)).toBe(true);
});

it.each([
  ['tiket', 'ticket'],
  ['tickets', 'ticket'],
  ['doctour', 'doctor'],
  ['its', "it's"],
  ['every day', 'everyday'],
])('rejects %j for %j', (input, headword) => {
  expect(isSpellingCorrect(input, headword)).toBe(false);
});

it.each([
  ['receive', 'recieve', 'rec__ve'],
  ['ticket', 'tickket', 'tick_t'],
  ['ticket', 'tickets', 'ticke_'],
  ['ticket', 'pass', 't_____'],
  ['in a hurry', '', 'i_ _ _____'],
])('masks %j after %j as %j', (headword, input, expectedText) => {
  expect(maskLetters(headword, input, 1)).toBe(expectedText);
});
