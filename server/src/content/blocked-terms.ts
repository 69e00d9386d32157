/**
 * Separates words and punctuation marks with single spaces. Punctuation is
 * kept so that a phrase does not match across a sentence or clause boundary.
 * Markdown emphasis and invisible characters are removed.
 */
function tokenizeText(text: string): string {
  const tokens = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[*_\p{Format}]/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[-‐]/g, ' ')
    .match(/[\p{L}\p{N}]+|\S/gu);
  return ` ${tokens?.join(' ') ?? ''} `;
}

/** Returns a function that finds the first of `blockedTerms` in a text. */
export function createBlockedTermFinder(
  blockedTerms: readonly string[],
): (text: string) => string | undefined {
  const patterns = blockedTerms.map(term => ({
    term,
    tokens: tokenizeText(term),
  }));
  return text => {
    const textTokens = tokenizeText(text);
    return patterns.find(({tokens}) => textTokens.includes(tokens))?.term;
  };
}
