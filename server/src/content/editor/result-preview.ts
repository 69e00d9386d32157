import {
  InvalidAnswersError,
  resolveAnswers,
  type PlayedSet,
} from '../answers.ts';
import {composeCard} from '../composition/compose-card.ts';
import {composeChapter} from '../composition/compose-chapter.ts';
import {composeGuide} from '../composition/compose-guide.ts';
import type {PillId} from '../pills.ts';
import type {QuestionSet} from '../schemas/question-schemas.ts';
import type {SeedContent, Templates} from '../seed-content.ts';
import {getTopTraits, rankTraits} from '../trait-ranking.ts';
import {pairTraitsWithChoices} from '../trait-evidence.ts';

const CHOICE_LETTERS = 'abcd';

/** Parses a set id and one choice letter per question, such as `love-1:abcdab`. */
function parsePlayedSet(
  sets: readonly QuestionSet[],
  argument: string,
): PlayedSet {
  const [setId, letters = ''] = argument.toLowerCase().split(':');
  const set = sets.find(({id}) => id === setId);
  if (!set) {
    throw new InvalidAnswersError(
      `--answers ${argument}: no set has the id "${setId}"`,
    );
  }
  if (letters.length !== set.questions.length) {
    throw new InvalidAnswersError(
      `--answers ${argument}: expected ${set.questions.length} letters after the colon, received ${letters.length}`,
    );
  }
  const answers = set.questions.map((question, index) => {
    const letter = letters.charAt(index);
    const choice = question.choices[CHOICE_LETTERS.indexOf(letter)];
    if (!choice) {
      throw new InvalidAnswersError(
        `--answers ${argument}: question ${question.id} has no choice "${letter}"`,
      );
    }
    return {questionId: question.id, choiceId: choice.id};
  });
  return {set, answers};
}

function formatCard(
  templates: Templates,
  pillId: PillId,
  playedSet: PlayedSet,
): string[] {
  const {title, portrait} = composeCard(templates, pillId, playedSet);
  const answers = resolveAnswers(playedSet);
  const scores = rankTraits(answers).map(
    ({trait, score}) => `${trait} ${score}`,
  );
  const [firstTrait] = getTopTraits(answers);
  return [
    `# Card for ${playedSet.set.id}: ${title}`,
    portrait,
    `Scores: ${scores.join(', ')}\nPicture: ${playedSet.set.imageKeyByTrait[firstTrait]}`,
  ];
}

function formatGuide(
  templates: Templates,
  pillId: PillId,
  playedSet: PlayedSet,
): string[] {
  const guide = composeGuide(templates, pillId, playedSet);
  const evidence = pairTraitsWithChoices(resolveAnswers(playedSet));
  return [
    `# Guide for ${playedSet.set.id}`,
    '## Strengths',
    ...evidence.map(
      ({trait, choice}, index) =>
        `You chose “${choice.label}” (${trait})\n${guide.strengths[index]}`,
    ),
    '## Blind spots',
    ...guide.blindSpots,
    '## Try this month',
    guide.tryThisMonth,
    '## Questions to sit with',
    ...guide.questions,
  ];
}

/** Formats a card and a guide per played set, and a chapter per pill. */
export function formatResults(
  {pills, templates}: SeedContent,
  answerArguments: readonly string[],
): string {
  const sets = pills.flatMap(pill => pill.sets);
  const allPlayedSets = answerArguments.map(argument =>
    parsePlayedSet(sets, argument),
  );

  const paragraphs: string[] = [];
  for (const pill of pills) {
    const playedSets = pill.sets.flatMap(
      set => allPlayedSets.findLast(playedSet => playedSet.set === set) ?? [],
    );
    for (const playedSet of playedSets) {
      paragraphs.push(
        ...formatCard(templates, pill.id, playedSet),
        ...formatGuide(templates, pill.id, playedSet),
      );
    }
    if (playedSets.length > 0) {
      const chapter = composeChapter(templates, pill.id, playedSets);
      paragraphs.push(
        `# Chapter for ${pill.id}: ${chapter.title}`,
        ...chapter.paragraphs,
      );
    }
  }
  return paragraphs.join('\n\n');
}
