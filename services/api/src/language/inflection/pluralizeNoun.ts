import { appendS } from './suffixes';

/** Each entry is "singular plural". A slash separates variants; the preferred one comes first. */
const ENTRIES = `
aircraft aircraft, appendix appendices/appendixes, bacterium bacteria, cactus cacti/cactuses, calf calves,
criterion criteria, curriculum curricula/curriculums, deer deer, echo echoes, elf elves, fish fish/fishes,
foot feet, fungus fungi, goldfish goldfish, goose geese, half halves, hero heroes, hoof hooves,
index indexes/indices, life lives, loaf loaves, louse lice, leaf leaves, mango mangoes/mangos, means means,
medium media/mediums, monarch monarchs, mosquito mosquitoes/mosquitos, mouse mice, nucleus nuclei,
offspring offspring, ox oxen, person people/persons, phenomenon phenomena, potato potatoes, quiz quizzes,
salmon salmon, scarf scarves/scarfs, self selves, series series, sheep sheep, shrimp shrimp/shrimps,
spacecraft spacecraft, species species, stimulus stimuli, stomach stomachs, thief thieves, tomato tomatoes,
tooth teeth, tornado tornadoes/tornados, trout trout, veto vetoes, volcano volcanoes/volcanos, wolf wolves,
yen yen, yuan yuan`;

export const IRREGULAR_PLURALS: ReadonlyMap<string, string[]> = new Map(
  ENTRIES.split(',').map((entry) => {
    const [singular = '', plural = ''] = entry.trim().split(' ');
    return [singular, plural.split('/')];
  }),
);

/** Irregular endings, which also apply to compounds such as "grandchild" and "bookshelf". */
const IRREGULAR_ENDINGS: readonly (readonly [RegExp, string])[] = [
  [/(?<!^o|hu|ger|ro|sha|talis)man$/, 'men'],
  [/child$/, 'children'],
  [/(?<=kni|wi)fe$/, 'ves'],
  [/shelf$/, 'shelves'],
  [/sis$/, 'ses'],
];

/** Returns every accepted plural of `noun`, the preferred one first. */
export function listPlurals(noun: string): string[] {
  const ending = IRREGULAR_ENDINGS.find(([pattern]) => pattern.test(noun));
  return IRREGULAR_PLURALS.get(noun) ?? [ending ? noun.replace(...ending) : appendS(noun)];
}

export function pluralizeNoun(noun: string): string {
  return listPlurals(noun)[0] ?? noun;
}
