import { curlQuotes } from './curlQuotes';

it.each([
  ['"No, this is your stop," said the driver.', '“No, this is your stop,” said the driver.'],
  ["He wrote 'rain' twice.", 'He wrote ‘rain’ twice.'],
  ["The boys' tram wasn't moving.", 'The boys’ tram wasn’t moving.'],
  ['Come back tomorrow."', 'Come back tomorrow.”'],
])('curls the quotes in %s', (text, expected) => {
  expect(curlQuotes(text)).toBe(expected);
});
