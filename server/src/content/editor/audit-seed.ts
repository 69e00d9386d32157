import {readSeed} from '../loading/load-content.ts';
import type {SeedIssue} from '../loading/seed-error.ts';
import {findDuplicates, type SeedValue} from '../loading/seed-values.ts';
import type {SeedPill} from '../seed-content.ts';
import {splitSentences} from '../text.ts';
import {findTraitImbalances} from './trait-balance.ts';

function isCardTitle({entry}: SeedValue): boolean {
  return entry.includes('.titles.');
}

function isHeading({entry}: SeedValue): boolean {
  return entry.endsWith('.title') || entry.endsWith('.theme');
}

function findRepeatedText(prose: readonly SeedValue[]): SeedIssue[] {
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

function findUnbalancedSets(pill: SeedPill): SeedIssue[] {
  return pill.sets.flatMap(set =>
    findTraitImbalances(set).map(cause => ({
      file: `questions/${pill.id}.yaml`,
      entry: `sets[${set.id}]`,
      cause,
    })),
  );
}

/** Returns the loader's issues and the editorial ones: trait balance and repeated text. */
export function auditSeed(seedDirectory: string): SeedIssue[] {
  const {content, prose, issues} = readSeed(seedDirectory);
  return [
    ...issues,
    ...content.pills.flatMap(findUnbalancedSets),
    ...findRepeatedText(prose),
  ];
}
