import {
  getLaterTraits,
  getOtherTraits,
  mapTraits,
  PILL_IDS,
  QUESTIONS_PER_SET,
  SET_INDEXES,
  TRAITS,
  type Answer,
  type DailyEntries,
  type IntroductionTemplates,
  type PillId,
  type PillTemplates,
  type Question,
  type QuestionSet,
  type SeedContent,
  type SeedPill,
  type Trait,
} from '../src/content/index.ts';
import {requireValue} from '../src/content/require-value.ts';
import {countWords} from '../src/content/text.ts';

const SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300"><rect width="400" height="300" fill="#FFC857"/></svg>';

/** Pads `prefix` to one sentence of `wordCount` words. */
function createText(prefix: string, wordCount: number): string {
  return `${prefix}${' text'.repeat(wordCount - countWords(prefix))}.`;
}

function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map(key => [key, getValue(key)])) as Record<
    Key,
    Value
  >;
}

function getTrait(index: number): Trait {
  return requireValue(TRAITS[index % TRAITS.length], `trait ${index}`);
}

function createQuestion(setId: string, questionIndex: number): Question {
  const id = `${setId}-q${questionIndex + 1}`;
  return {
    id,
    scenario: `Scenario ${id}.`,
    imageKey: `${id}-scene`,
    symbolism: `Symbolism ${id}.`,
    choices: ['a', 'b', 'c', 'd'].map((letter, choiceIndex) => {
      // Each pair of questions has every trait once per tag position.
      const traitIndex = questionIndex * 4 + choiceIndex;
      const secondTagOffset = 1 + Math.floor(questionIndex / 2);
      return {
        id: `${id}-${letter}`,
        label: `Label ${id}-${letter}`,
        traits: [getTrait(traitIndex), getTrait(traitIndex + secondTagOffset)],
        interpretation: `Interpretation ${id}-${letter}.`,
        recollection: createText(`Recollection ${id}-${letter}`, 16),
      };
    }),
  };
}

export function createFixtureSet(pillId: PillId, index: number): QuestionSet {
  const id = `${pillId}-${index}`;
  return {
    id,
    index,
    title: `Set ${id}`,
    imageKeyByTrait: mapTraits(
      trait =>
        `${id}-q${(TRAITS.indexOf(trait) % QUESTIONS_PER_SET) + 1}-scene`,
    ),
    questions: Array.from({length: QUESTIONS_PER_SET}, (_, questionIndex) =>
      createQuestion(id, questionIndex),
    ),
  };
}

function createPill(id: PillId, pillIndex: number): SeedPill {
  const sets = SET_INDEXES.map(index => createFixtureSet(id, index));
  const imageKeys = sets.flatMap(set =>
    set.questions.map(question => question.imageKey),
  );
  return {
    id,
    title: `Pill ${id}`,
    colour: '#E0426A',
    order: pillIndex + 1,
    sets,
    illustrations: createRecord(imageKeys, () => SVG),
  };
}

function createPillTemplates(pillId: PillId): PillTemplates {
  return {
    cards: mapTraits(trait => ({
      titles: createRecord(
        getOtherTraits(trait),
        second => `${pillId} ${trait} ${second}`,
      ),
      firstSentences: SET_INDEXES.map(
        index => `First ${pillId}-${index} ${trait}.`,
      ),
      secondSentences: SET_INDEXES.map(
        index => `Second ${pillId}-${index} ${trait}.`,
      ),
    })),
    guides: {
      sets: SET_INDEXES.map(index => ({
        index,
        traits: mapTraits(trait => ({
          strength: createText(`Strength ${pillId}-${index} ${trait}`, 45),
          blindSpot: createText(`Blind spot ${pillId}-${index} ${trait}`, 40),
          tryThisMonth: createText(`Try ${pillId}-${index} ${trait}`, 45),
          question: createText(`Question ${pillId}-${index} ${trait}`, 11),
        })),
      })),
    },
    chapters: mapTraits(trait => ({
      title: `Chapter ${pillId} ${trait}`,
      opening: createText(`Opening ${pillId} ${trait}`, 80),
      firstTraitParagraphs: [
        createText(`First ${pillId} ${trait} 1`, 85),
        createText(`First ${pillId} ${trait} 2`, 85),
      ],
      secondTraitParagraphs: [
        createText(`Second ${pillId} ${trait} 1`, 65),
        createText(`Second ${pillId} ${trait} 2`, 65),
      ],
      pairParagraphs: createRecord(getOtherTraits(trait), second =>
        createText(`Pair ${pillId} ${trait} ${second}`, 45),
      ),
      thirdTraitParagraph: createText(`Third ${pillId} ${trait}`, 80),
      blindSpotParagraph: createText(`Blind spot ${pillId} ${trait}`, 85),
      closing: createText(`Closing ${pillId} ${trait}`, 65),
    })),
  };
}

function createIntroductionTemplates(): IntroductionTemplates {
  return {
    openingsByChapterCount: PILL_IDS.map((_, index) =>
      createText(`Opening ${index + 1}`, 50),
    ),
    recurringTraitParagraphs: mapTraits(trait =>
      createText(`Recurring ${trait}`, 65),
    ),
    singleTraitParagraphs: mapTraits(trait =>
      createText(`Single ${trait}`, 65),
    ),
    pillSentences: createRecord(PILL_IDS, pillId =>
      mapTraits(trait => createText(`Sentence ${pillId} ${trait}`, 14)),
    ),
    contrastParagraphs: createRecord(TRAITS.slice(0, -1), trait =>
      createRecord(getLaterTraits(trait), laterTrait =>
        createText(`Contrast ${trait} ${laterTrait}`, 45),
      ),
    ),
    closings: mapTraits(trait => createText(`Closing ${trait}`, 35)),
  };
}

function createDailyEntries<Entry>(
  entryCount: number,
  createEntry: (id: string) => Entry,
): DailyEntries<Entry> {
  return createRecord([...TRAITS, 'general'], group =>
    Array.from({length: entryCount}, (_, index) =>
      createEntry(`${group}-${String(index + 1).padStart(2, '0')}`),
    ),
  );
}

/**
 * Builds complete, valid content whose every text starts with its own key, so
 * that tests do not depend on the wording of the seed files.
 */
export function createFixtureContent(): SeedContent {
  return {
    pills: PILL_IDS.map(createPill),
    templates: {
      pills: createRecord(PILL_IDS, createPillTemplates),
      introduction: createIntroductionTemplates(),
      capsules: createDailyEntries(24, id => ({
        id,
        insight: `Insight ${id}.`,
        task: `Task ${id}.`,
      })),
      rainbow: createDailyEntries(12, id => ({
        id,
        theme: `Theme ${id}`,
        morning: createText(`Morning ${id}`, 40),
        midday: createText(`Midday ${id}`, 40),
        evening: createText(`Evening ${id}`, 40),
      })),
    },
    blockedTerms: ['you should', 'medication', 'buy shares'],
  };
}

/** Answers a fixture set with one letter per question, for example `abcdab`. */
export function createFixtureAnswers(
  pillId: PillId,
  setIndex: number,
  letters = 'aaaaaa',
): Answer[] {
  return letters.split('').map((letter, questionIndex) => {
    const questionId = `${pillId}-${setIndex}-q${questionIndex + 1}`;
    return {questionId, choiceId: `${questionId}-${letter}`};
  });
}

/** Reduces fixture text to its keys: `Strength love-1 steady.` */
export function removePadding(text: string): string {
  return text.replaceAll(' text', '');
}
