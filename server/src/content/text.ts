const SPACE_CODE = 0x20;

/** Words are separated by spaces and control characters. Matching or splitting would allocate a string for each. */
export function countWords(text: string): number {
  let wordCount = 0;
  let isInWord = false;
  for (let index = 0; index < text.length; index++) {
    const isSeparator = text.charCodeAt(index) <= SPACE_CODE;
    if (!isSeparator && !isInWord) {
      wordCount++;
    }
    isInWord = !isSeparator;
  }
  return wordCount;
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
