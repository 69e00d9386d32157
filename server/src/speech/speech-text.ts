import anyAscii from 'any-ascii';

/**
 * Rewrites text for flite, which drops non-ASCII letters, makes no pause at a
 * dash and reads symbols such as `*` by name.
 */
export function prepareSpeechText(text: string): string {
  const textWithPauses = text
    .replace(/(?<=\d)–(?=\d)/g, ' to ')
    .replace(/\s*[–—]\s*|\s+-+\s+/g, ', ')
    .replace(/\p{Extended_Pictographic}/gu, ' ');
  return anyAscii(textWithPauses)
    .replace(/[^a-z0-9.,;:?!'"()%$&-]+/gi, ' ')
    .replace(/ (?=[.,;:?!])/g, '')
    .trim();
}
