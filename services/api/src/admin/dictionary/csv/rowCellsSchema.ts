import { MAX_HEADWORD_LENGTH, normalizeQuotes, partOfSpeechSchema } from '@mynah/shared';
import { z } from 'zod';
import type { SenseRow } from '../../../modules/dictionary/types';
import { COLLOCATION_SEPARATOR } from './columns';

const MAX_CELL_LENGTH = 1000;
/** The apostrophe that export puts before text that a spreadsheet would evaluate. */
const FORMULA_ESCAPE_PATTERN = /^'+(?=[=+\-@＝＋－＠])/;

function normalizeCell(cell: string): string {
  return cell
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[ \t]+/g, ' ')
    .trim()
    .replace(FORMULA_ESCAPE_PATTERN, '');
}

function normalizeCollocations(cell: string): string {
  const collocations = cell.split(/[|\n]/).map((collocation) => collocation.trim());
  return [...new Set(collocations)].filter(Boolean).join(COLLOCATION_SEPARATOR);
}

const textSchema = z
  .string()
  .max(MAX_CELL_LENGTH, `must be at most ${MAX_CELL_LENGTH} characters`)
  .regex(/^[^\0\uFFFD]*$/, 'has unreadable characters. Save the file with the UTF-8 encoding')
  .overwrite(normalizeCell);
/** Translations keep their quotation marks, which are correct typography in Chinese. */
const englishTextSchema = textSchema.overwrite(normalizeQuotes);
const optionalTextSchema = textSchema.default('');

/** The cells of one row, by column. A blank cell and an absent column both give an empty string. */
export const rowCellsSchema = z.object({
  headword: englishTextSchema
    .overwrite((cell) => cell.replace(/\s+/g, ' '))
    // A spreadsheet saves the words "true" and "false" in capitals.
    .overwrite((cell) => cell.replace(/^(?:TRUE|FALSE)$/, (word) => word.toLowerCase()))
    .regex(/[\p{L}\p{N}]/u, 'must contain a letter or a digit')
    .max(MAX_HEADWORD_LENGTH, `must be at most ${MAX_HEADWORD_LENGTH} characters`),
  pos: textSchema
    .toLowerCase()
    .default('')
    .pipe(
      z.enum([...partOfSpeechSchema.options, ''], {
        error: ({ input }) => `("${String(input)}") must be one of ${partOfSpeechSchema.options.join(', ')}`,
      }),
    ),
  ipa: textSchema.overwrite((cell) => cell.replace(/^[/[\s]+|[/\]\s]+$/g, '')).default(''),
  definition: englishTextSchema.default(''),
  example: englishTextSchema.default(''),
  collocations: englishTextSchema.overwrite(normalizeCollocations).default(''),
  vi: optionalTextSchema,
  es: optionalTextSchema,
  pt: optionalTextSchema,
  zh: optionalTextSchema,
  ja: optionalTextSchema,
  ko: optionalTextSchema,
});
export type RowCells = z.infer<typeof rowCellsSchema>;

export function isCompleteSense(cells: RowCells): cells is SenseRow {
  return cells.pos !== '' && cells.definition !== '';
}
