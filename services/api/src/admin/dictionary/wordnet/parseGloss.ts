import { upperFirst } from 'es-toolkit';

interface Gloss {
  definition: string;
  examples: string[];
}

const EXAMPLES_START_PATTERN = /\s*(?:[;:,]\s*(?:e\.g\.,? ?|as in )?|\(e\.g\.,? )"|\s+"[^"]*"\s*(?:;|$)/;

/** WordNet opens a quotation with a backtick. */
function cleanText(text: string): string {
  return text.replaceAll('`', "'").replace(/ {2,}/g, ' ').trim();
}

/** Splits a WordNet gloss into its quoted examples and a definition, punctuated like the core layer's. */
export function parseGloss(gloss: string): Gloss {
  const examplesStart = EXAMPLES_START_PATTERN.exec(gloss)?.index ?? gloss.length;
  const definition = cleanText(gloss.slice(0, examplesStart)).replace(/[;:, ]+$/, '');
  return {
    definition: upperFirst(definition) + (/[.?!]$/.test(definition) ? '' : '.'),
    examples: (gloss.slice(examplesStart).match(/"[^";][^"]*"/g) ?? []).map((example) =>
      cleanText(example.slice(1, -1)),
    ),
  };
}
