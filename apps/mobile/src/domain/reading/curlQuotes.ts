/** Replaces straight quotes with typographic ones, one character for one, so offsets stay valid. */
export function curlQuotes(text: string): string {
  return text
    .replace(/(^|[\s(])"/g, '$1“')
    .replace(/(^|[\s(“])'/g, '$1‘')
    .replaceAll('"', '”')
    .replaceAll("'", '’');
}
