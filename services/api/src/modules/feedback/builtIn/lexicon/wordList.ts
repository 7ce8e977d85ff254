/** Splits a whitespace-separated list. An underscore joins the words of one entry: "ice_cream". */
export function parseWordList(list: string): string[] {
  return list
    .trim()
    .split(/\s+/)
    .map((entry) => entry.replaceAll('_', ' '));
}

export function parseWordSet(list: string): ReadonlySet<string> {
  return new Set(parseWordList(list));
}

/** Parses a word list whose entries are "key:value". */
export function parseWordMap(list: string): ReadonlyMap<string, string> {
  return new Map(
    parseWordList(list).map((entry) => {
      const [key = '', value = ''] = entry.split(':');
      return [key, value];
    }),
  );
}

/** Inverts named word lists: maps each word to the names of the lists that hold it. */
export function indexWordLists<Name extends string>(
  lists: Record<Name, string>,
): ReadonlyMap<string, Name[]> {
  const namesByWord = new Map<string, Name[]>();
  for (const name in lists) {
    for (const word of parseWordList(lists[name])) {
      namesByWord.set(word, [...(namesByWord.get(word) ?? []), name]);
    }
  }
  return namesByWord;
}
