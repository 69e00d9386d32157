import {readdirSync} from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import {afterAll, describe, expect, it} from 'vitest';
import {createBlockedTermFinder} from '../src/content/blocked-terms.ts';
import {listAnswerCombinations} from '../src/content/loading/trait-balance.ts';
import {
  composeCard,
  composeChapter,
  composeGuide,
  composeIntroduction,
  loadContent,
  pairTraitsWithChoices,
  PILL_IDS,
  SEED_DIRECTORY,
  selectDailyEntry,
  TRAITS,
  type DailyEntries,
  type QuestionSet,
  type TopTraits,
} from '../src/content/index.ts';
import {countWords, splitSentences} from '../src/content/text.ts';
import {validateOutput} from '../src/generation/output-validation.ts';

const {pills, templates, blockedTerms} = loadContent(SEED_DIRECTORY);
const findBlockedTerm = createBlockedTermFinder(blockedTerms);

fc.configureGlobal({seed: 8, numRuns: 30});
afterAll(fc.resetConfigureGlobal);

const topTraitsArbitrary = fc.shuffledSubarray([...TRAITS], {
  minLength: 3,
  maxLength: 3,
}) as fc.Arbitrary<TopTraits>;

function createPlayedSetArbitrary(set: QuestionSet) {
  const answerArbitraries = set.questions.map(question =>
    fc.constantFrom(
      ...question.choices.map(({id}) => ({
        questionId: question.id,
        choiceId: id,
      })),
    ),
  );
  return fc.tuple(...answerArbitraries).map(answers => ({set, answers}));
}

function expectWordCount(paragraphs: string[], min: number, max: number) {
  const wordCount = countWords(paragraphs.join(' '));
  expect(wordCount).toBeGreaterThanOrEqual(min);
  expect(wordCount).toBeLessThanOrEqual(max);
}

describe('the seed', () => {
  it('is complete', () => {
    const cardTitles = Object.values(templates.pills).flatMap(({cards}) =>
      Object.values(cards).flatMap(({titles}) => Object.values(titles)),
    );

    expect({
      pillCount: pills.length,
      setCount: pills.flatMap(pill => pill.sets).length,
      illustrationCount: new Set(
        pills.flatMap(pill => Object.values(pill.illustrations)),
      ).size,
      cardTitleCount: new Set(cardTitles).size,
      capsuleCount: Object.values(templates.capsules).flat().length,
      rainbowDayCount: Object.values(templates.rainbow).flat().length,
    }).toEqual({
      pillCount: 8,
      setCount: 24,
      illustrationCount: 144,
      cardTitleCount: 448,
      capsuleCount: 216,
      rainbowDayCount: 108,
    });
  });
});

describe.each(pills)('the $id pill', ({id, sets, illustrations}) => {
  const playedSetArbitraries = sets.map(createPlayedSetArbitrary);

  it('has exactly one illustration file per imageKey', () => {
    const fileNames = readdirSync(
      path.join(SEED_DIRECTORY, 'illustrations', id),
    ).filter(name => name.endsWith('.svg'));

    expect(new Set(fileNames)).toEqual(
      new Set(Object.keys(illustrations).map(imageKey => `${imageKey}.svg`)),
    );
  });

  it('quotes three different chosen choices for every answer combination', () => {
    const quotedLabelCounts = sets
      .flatMap(listAnswerCombinations)
      .map(answers => {
        const labels = pairTraitsWithChoices(answers)
          .filter(
            ({trait, choice}) =>
              choice.traits.includes(trait) &&
              answers.some(answer => answer.choice === choice),
          )
          .map(({choice}) => choice.label);
        return new Set(labels).size;
      });

    expect(new Set(quotedLabelCounts)).toEqual(new Set([3]));
  });

  it('shares no guide sentence between its sets', () => {
    const sentences = templates.pills[id].guides.sets
      .flatMap(set => Object.values(set.traits))
      .flatMap(texts => Object.values(texts))
      .flatMap(splitSentences);

    expect([...new Set(sentences)]).toEqual(sentences);
  });

  it('composes valid cards', async () => {
    await fc.assert(
      fc.property(fc.oneof(...playedSetArbitraries), playedSet => {
        const card = composeCard(templates, id, playedSet);

        expect(validateOutput('card', card, blockedTerms)).toEqual(card);
      }),
    );
  });

  it('composes valid guides of 280–420 words', async () => {
    await fc.assert(
      fc.property(fc.oneof(...playedSetArbitraries), playedSet => {
        const guide = validateOutput(
          'guide',
          composeGuide(templates, id, playedSet),
          blockedTerms,
        );

        expectWordCount(Object.values(guide).flat(), 280, 420);
      }),
    );
  });

  it('composes valid chapters of 700–1,000 words', async () => {
    const playedSetsArbitrary = fc
      .tuple(...playedSetArbitraries)
      .chain(playedSets => fc.subarray(playedSets, {minLength: 1}));

    await fc.assert(
      fc.property(playedSetsArbitrary, playedSets => {
        const chapter = validateOutput(
          'chapter',
          composeChapter(templates, id, playedSets),
          blockedTerms,
        );

        expectWordCount(chapter.paragraphs, 700, 1000);
      }),
    );
  });
});

describe('the introduction', () => {
  it('has 200–400 words for any results', async () => {
    const resultsArbitrary = fc.uniqueArray(
      fc.record({
        pillId: fc.constantFrom(...PILL_IDS),
        traits: topTraitsArbitrary,
      }),
      {
        minLength: 1,
        selector: result => result.pillId,
      },
    );

    await fc.assert(
      fc.property(resultsArbitrary, results => {
        expectWordCount(composeIntroduction(templates, results), 200, 400);
      }),
    );
  });
});

describe.each([
  {kind: 'capsule', entries: templates.capsules, dayCount: 180},
  {kind: 'rainbow', entries: templates.rainbow, dayCount: 90},
] as const)('the $kind entries', ({kind, entries, dayCount}) => {
  const dailyEntries: DailyEntries<{id: string}> = entries;

  it('pass the output validation', () => {
    for (const {id, ...output} of Object.values(dailyEntries).flat()) {
      expect(validateOutput(kind, output, blockedTerms), id).toEqual(output);
    }
  });

  it(`do not repeat in ${dayCount} days of changing traits`, async () => {
    const traitsByDayArbitrary = fc.array(
      fc.oneof(topTraitsArbitrary, fc.constant([])),
      {minLength: dayCount, maxLength: dayCount},
    );

    await fc.assert(
      fc.property(traitsByDayArbitrary, traitsByDay => {
        const recentEntryIds: string[] = [];
        for (const traits of traitsByDay) {
          recentEntryIds.unshift(
            selectDailyEntry(dailyEntries, traits, recentEntryIds).id,
          );
        }

        expect(new Set(recentEntryIds).size).toBe(dayCount);
      }),
    );
  });
});

describe('the blocked terms', () => {
  it.each([
    'You should see a doctor.',
    'Stop taking your medication.',
    'This sounds like ADHD.',
    'Invest in index funds.',
    'Take legal action.',
    "YOU MUSTN'T WAIT.",
  ])('reject %j', text => {
    expect(findBlockedTerm(text)).toBeDefined();
  });

  it.each([
    'You investigate the next pill.',
    'You invest an evening in a friend.',
    'You take stock, and everyone shares the soup.',
    'A small treat, and a dose of mischief.',
    'You shoulder the mustard-yellow bag.',
  ])('accept %j', text => {
    expect(findBlockedTerm(text)).toBeUndefined();
  });
});
