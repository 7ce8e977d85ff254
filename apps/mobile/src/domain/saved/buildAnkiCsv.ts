import { type DictEntry, normalizeHeadword, type TranslationLanguage, type WordCard } from '@mynah/shared';
import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import { selectSense } from '../dictionary/selectSense';

const ANKI_HEADER_LINES = '#separator:comma\r\n#html:false\r\n';

/** One line, so that no part of a cell can start a spreadsheet row as a formula. */
function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function describeWord(
  card: WordCard,
  entry: DictEntry | undefined,
  language: TranslationLanguage | null,
): string {
  const sense = entry && selectSense(entry, card);
  const translation = language && sense?.translations[language];
  const sentence = card.source?.sentence ?? sense?.example;
  return [translation, sense?.def, sense?.ipa && `/${sense.ipa}/`, sentence && `“${sentence}”`]
    .filter(Boolean)
    .join(' · ');
}

/**
 * Returns a row for each card, with the front and the back of a Basic note. Anki could take a third column
 * for tags. The byte order mark makes a spreadsheet read the file as UTF-8.
 */
export function buildAnkiCsv(
  cards: readonly WordCard[],
  entries: readonly DictEntry[],
  language: TranslationLanguage | null,
): string {
  const entriesByHeadword = new Map(entries.map((entry) => [normalizeHeadword(entry.headword), entry]));
  const rows = cards.map((card) => {
    const entry = entriesByHeadword.get(normalizeHeadword(card.headword));
    return [card.headword, describeWord(card, entry, language)].map(collapseWhitespace);
  });
  return BYTE_ORDER_MARK + ANKI_HEADER_LINES + unparse(rows, { quotes: true, escapeFormulae: true });
}
