/** The form in which the server stores text: NFC, trimmed and without NUL. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').trim();
}

/** Counts the code points of the normalised text, as the server and PostgreSQL do. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Shortens `text` to at most `maxLength` code points, ending it with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...normalizeText(text)];
  return (characters.length <= maxLength ? characters : [...characters.slice(0, maxLength - 1), '…']).join('');
}
