export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.?!][”’]?)\s+(?=[“‘]?\p{Lu})/u);
}

/** Collapses whitespace and replaces straight quotes with typographic ones. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(?<=^|[ ([])"/g, '“')
    .replaceAll('"', '”')
    .replace(/(?<=^|[ ([“])'/g, '‘')
    .replaceAll("'", '’');
}
