import { expect, it } from 'vitest';
import { parsePatterns } from './parsePatterns';

it.each(['depend of => on', 'depend [of]'])('rejects the malformed pattern "%s" and quotes it', (source) => {
  expect(() => parsePatterns(source)).toThrow(`Pattern "${source}" must have the form`);
});
