import {splitSentences} from '../text.ts';
import type {SeedIssue} from './seed-error.ts';
import {findDuplicates, type SeedValue} from './seed-values.ts';

function isCardTitle({entry}: SeedValue): boolean {
  return entry.includes('.titles.');
}

function isHeading({entry}: SeedValue): boolean {
  return entry.endsWith('.title') || entry.endsWith('.theme');
}

export function findRepeatedText(prose: readonly SeedValue[]): SeedIssue[] {
  const sentences = prose
    .filter(value => !isCardTitle(value) && !isHeading(value))
    .flatMap(value =>
      splitSentences(value.text).map(text => ({...value, text})),
    );
  return [
    prose.filter(isCardTitle),
    prose.filter(isHeading),
    sentences,
  ].flatMap(findDuplicates);
}
