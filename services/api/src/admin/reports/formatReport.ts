import type { Report } from '../../modules/reports/queries';

/** Control characters can command a terminal or forge a line; bidirectional controls reorder the text. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\p{Line_Separator}\p{Paragraph_Separator}]/gu;

function escapeForTerminal(text: string): string {
  return text.replace(UNSAFE_CHARACTER_PATTERN, (character) =>
    character === '\n' ? '\\n' : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function formatReport({ id, kind, createdAt, input, output }: Report): string {
  return [
    `#${id}  ${createdAt.toISOString()}  ${kind}`,
    `  input:  ${escapeForTerminal(input)}`,
    `  output: ${escapeForTerminal(output)}`,
  ].join('\n');
}
